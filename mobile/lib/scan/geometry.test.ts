import { getPixelRegion, isValidCrop, moveCorner, WHOLE_PHOTO } from './geometry';

test('a corner stays within the photo', () => {
  expect(moveCorner(WHOLE_PHOTO, 0, { x: -1, y: 0.25 }, false)[0]).toEqual({ x: 0, y: 0.25 });
});

test('in a rectangular crop the adjacent corners follow', () => {
  const corners = moveCorner(WHOLE_PHOTO, 0, { x: 0.5, y: 0.25 }, true);

  expect(getPixelRegion(corners, { width: 100, height: 200 })).toEqual({
    originX: 50,
    originY: 50,
    width: 50,
    height: 150,
  });
});

test('a concave crop is invalid', () => {
  expect(isValidCrop(moveCorner(WHOLE_PHOTO, 0, { x: 0.7, y: 0.7 }, false))).toBe(false);
});
