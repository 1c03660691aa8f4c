#!/bin/bash
# An Xcode build phase: puts the card catalogue into the app.
set -e

# Sets NODE_BINARY.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."

if [ "$CONFIGURATION" = Debug ]; then
  "$NODE_BINARY" --import tsx scripts/packCatalogue.ts
else
  # Fails on sample cards, or without an HTTPS address for the API.
  "$NODE_BINARY" --import tsx scripts/packCatalogue.ts --release
fi

cp .cache/phone-assets/catalogue.{sqlite,json} "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
