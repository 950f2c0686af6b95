import type { Schemas } from '@/lib/api/types';
import { clampValue } from '@/lib/numbers';
import type { PixelRegion, Size } from '@/lib/services/scan/types';

/** A position as fractions of the photo's width and height. */
export type Corner = Schemas['Corner'];
/** Clockwise from the top left. */
export type Corners = [Corner, Corner, Corner, Corner];
export const CORNER_INDEXES = [0, 1, 2, 3] as const;
export type CornerIndex = (typeof CORNER_INDEXES)[number];

const OPPOSITE_INDEXES = [2, 3, 0, 1] as const;
// Keeps a crop from collapsing into a triangle or a line.
const MIN_CROSS_PRODUCT = 0.01;

function buildRectangle(left: number, top: number, right: number, bottom: number): Corners {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export const WHOLE_PHOTO = buildRectangle(0, 0, 1, 1);

export function getBoundingRectangle(corners: Corner[]): Corners {
  const xValues = corners.map(({ x }) => x);
  const yValues = corners.map(({ y }) => y);
  return buildRectangle(
    Math.min(...xValues),
    Math.min(...yValues),
    Math.max(...xValues),
    Math.max(...yValues),
  );
}

export function getPixelRegion(corners: Corners, { width, height }: Size): PixelRegion {
  const [topLeft, , bottomRight] = getBoundingRectangle(corners);
  const originX = Math.round(topLeft.x * width);
  const originY = Math.round(topLeft.y * height);
  return {
    originX,
    originY,
    width: Math.round(bottomRight.x * width) - originX,
    height: Math.round(bottomRight.y * height) - originY,
  };
}

function isClockwiseTurn(from: Corner, via: Corner, to: Corner): boolean {
  return (via.x - from.x) * (to.y - via.y) - (via.y - from.y) * (to.x - via.x) >= MIN_CROSS_PRODUCT;
}

export function isValidCrop([first, second, third, fourth]: Corners): boolean {
  return (
    isClockwiseTurn(first, second, third) &&
    isClockwiseTurn(second, third, fourth) &&
    isClockwiseTurn(third, fourth, first) &&
    isClockwiseTurn(fourth, first, second)
  );
}

/** Moves one corner within the photo. With `isRectangular`, the adjacent corners follow it. */
export function moveCorner(
  corners: Corners,
  index: CornerIndex,
  offset: Corner,
  isRectangular: boolean,
): Corners {
  const corner = {
    x: clampValue(corners[index].x + offset.x, 0, 1),
    y: clampValue(corners[index].y + offset.y, 0, 1),
  };
  if (isRectangular) return getBoundingRectangle([corner, corners[OPPOSITE_INDEXES[index]]]);
  const movedCorners: Corners = [...corners];
  movedCorners[index] = corner;
  return movedCorners;
}

/** Returns the largest size with the proportions of `content` that fits into `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: Math.round(content.width * scale), height: Math.round(content.height * scale) };
}

export function rotateSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}
