type Point = Record<'x' | 'y', number>;
type Size = Record<'width' | 'height', number>;

/** A scale around the frame's centre, followed by an offset. */
type Zoom = Record<'scale' | 'x' | 'y', number>;

/** Limits the offset so that the scaled content still covers `frame`. */
export function clampOffset({ scale, x, y }: Zoom, frame: Size): Zoom {
  'worklet';
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** Changes the scale and keeps the content under `point` in its position. */
export function scaleAroundPoint(zoom: Zoom, scale: number, point: Point, frame: Size): Zoom {
  'worklet';
  const ratio = scale / zoom.scale;
  const x = (point.x - frame.width / 2) * (1 - ratio) + zoom.x * ratio;
  const y = (point.y - frame.height / 2) * (1 - ratio) + zoom.y * ratio;
  return clampOffset({ scale, x, y }, frame);
}
