import { NO_ZOOM, scaleZoom, translateZoom } from './zoom';

const VIEWPORT = { width: 400, height: 320 };

it('keeps the corner under the fingers in position over successive pinches', () => {
  const zoom = scaleZoom(scaleZoom(NO_ZOOM, 2, 0, 0, VIEWPORT), 1.5, 0, 0, VIEWPORT);

  expect(zoom).toEqual({ scale: 3, x: 400, y: 320 });
});

it('does not drift when a pinch continues beyond the largest scale', () => {
  const zoom = scaleZoom(NO_ZOOM, 100, 300, 100, VIEWPORT);

  expect(scaleZoom(zoom, 2, 50, 50, VIEWPORT)).toEqual({ scale: 6, x: -500, y: 300 });
});

it('stops a drag at the edges of the picture', () => {
  expect(translateZoom({ scale: 2, x: 0, y: 0 }, 999, -999, VIEWPORT)).toEqual({ scale: 2, x: 200, y: -160 });
});

it('returns to the whole picture when pinched in', () => {
  expect(scaleZoom({ scale: 3, x: 400, y: 320 }, 0.1, 400, 320, VIEWPORT)).toEqual(NO_ZOOM);
});
