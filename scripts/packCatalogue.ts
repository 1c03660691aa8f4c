// Puts the catalogue where the Gradle and Xcode builds take it from. Both run this themselves.
import path from 'node:path';
import {parseArgs} from 'node:util';
import settings from '../app.json';
import {ensureCatalogue} from '../server/catalogue/ensure';
import {PROJECT_ROOT} from '../server/locations';
import {messageOf} from '../src/domain/errors';
import {checkRelease, packAssets} from './phoneAssets';

const main = async (): Promise<void> => {
  const {values} = parseArgs({options: {release: {type: 'boolean'}}});
  const file = await ensureCatalogue();
  if (values.release) {
    checkRelease(file, settings.apiAddress);
  }
  packAssets(file, path.join(PROJECT_ROOT, '.cache', 'phone-assets'));
};

main().catch(error => {
  // Xcode lists lines that start this way among the build's errors.
  console.error(messageOf(error).replace(/^/gm, 'error: '));
  process.exitCode = 1;
});
