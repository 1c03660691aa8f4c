// Every function here is a worklet: gestures call them on the UI thread.

export interface Size {
  width: number;
  height: number;
}

/** How far a picture is enlarged, and how far its centre lies from the screen's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const AT_REST: Zoom = {scale: 1, x: 0, y: 0};
export const LARGEST_SCALE = 5;

/** A card is 63 by 88 millimetres. */
export const CARD_SHAPE = 63 / 88;

/** The largest upright card that fits the room once it is turned by so many degrees. */
export const cardSizeIn = (room: Size, degrees: number): Size => {
  'worklet';
  const cos = Math.abs(Math.cos((degrees * Math.PI) / 180));
  const sin = Math.abs(Math.sin((degrees * Math.PI) / 180));
  const height = Math.min(
    room.width / (CARD_SHAPE * cos + sin),
    room.height / (CARD_SHAPE * sin + cos),
  );
  return {width: height * CARD_SHAPE, height};
};

/** Zooms so that what lies under the focus, measured from the screen's centre, stays there. */
export const zoomedAbout = (zoom: Zoom, scale: number, focusX: number, focusY: number): Zoom => {
  'worklet';
  const growth = scale / zoom.scale;
  return {scale, x: focusX - (focusX - zoom.x) * growth, y: focusY - (focusY - zoom.y) * growth};
};

/** How far the centre may move before an edge of the picture leaves the screen's edge. */
export const reachOf = (scale: number, picture: Size, screen: Size): {x: number; y: number} => {
  'worklet';
  return {
    x: Math.max(0, (picture.width * scale - screen.width) / 2),
    y: Math.max(0, (picture.height * scale - screen.height) / 2),
  };
};

/** The nearest zoom that is no smaller than the picture at rest and leaves no gap at an edge. */
export const withinBounds = (zoom: Zoom, picture: Size, screen: Size): Zoom => {
  'worklet';
  const scale = Math.max(1, zoom.scale);
  const reach = reachOf(scale, picture, screen);
  return {
    scale,
    x: Math.min(reach.x, Math.max(-reach.x, zoom.x)),
    y: Math.min(reach.y, Math.max(-reach.y, zoom.y)),
  };
};
