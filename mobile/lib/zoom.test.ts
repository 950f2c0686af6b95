import { clampOffset, scaleAroundPoint } from './zoom';

const FRAME = { width: 400, height: 600 };

test('zooming keeps the touched point in its position', () => {
  expect(scaleAroundPoint({ scale: 1, x: 0, y: 0 }, 2, { x: 300, y: 100 }, FRAME)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

test('panning stops at the edge of the image', () => {
  expect(clampOffset({ scale: 2, x: 900, y: -900 }, FRAME)).toEqual({ scale: 2, x: 200, y: -300 });
});
