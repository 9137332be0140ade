const MAX_SCALE = 5;

export type Size = {width: number; height: number};
type Point = {x: number; y: number};
type Layout = {frame: Size; photo: Size};

/** `x` and `y` are how far the photo's centre is from the frame's. */
export type Zoom = Point & {scale: number};

export const UNZOOMED: Zoom = {scale: 1, x: 0, y: 0};

function limited(offset: number, shown: number, available: number): number {
  'worklet';
  const slack = Math.max(shown - available, 0) / 2;
  return Math.min(Math.max(offset, -slack), slack);
}

/** Stops where an edge of the photo meets the edge of the frame. */
export function movedBy(
  zoom: Zoom,
  change: Point,
  {frame, photo}: Layout,
): Zoom {
  'worklet';
  const fit = Math.min(frame.width / photo.width, frame.height / photo.height);
  const size = fit * zoom.scale;
  return {
    scale: zoom.scale,
    x: limited(zoom.x + change.x, photo.width * size, frame.width),
    y: limited(zoom.y + change.y, photo.height * size, frame.height),
  };
}

/** The spot at `focus`, measured from the frame's corner, stays under the fingers. */
export function zoomedAt(
  zoom: Zoom,
  focus: Point,
  factor: number,
  layout: Layout,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x + layout.frame.width / 2 - focus.x) * growth,
    y: (zoom.y + layout.frame.height / 2 - focus.y) * growth,
  };
  return movedBy({scale, x: zoom.x, y: zoom.y}, change, layout);
}
