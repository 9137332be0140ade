import {movedBy, UNZOOMED, zoomedAt} from './zoom';

// The photo fits the frame at 400 × 300.
const layout = {
  frame: {width: 400, height: 800},
  photo: {width: 1600, height: 1200},
};
const centre = {x: 200, y: 400};

it('keeps the pinched spot under the fingers', () => {
  expect(zoomedAt(UNZOOMED, {x: 300, y: 400}, 2, layout)).toMatchObject({
    scale: 2,
    x: -100,
  });
});

it('zooms out no further than the whole photo', () => {
  expect(zoomedAt(UNZOOMED, centre, 0.5, layout).scale).toBe(1);
});

it('zooms in no further than five times', () => {
  expect(zoomedAt(UNZOOMED, centre, 20, layout).scale).toBe(5);
});

it('stops a drag at the edges of the photo', () => {
  const zoom = movedBy({scale: 4, x: 0, y: 0}, {x: 9000, y: -9000}, layout);

  expect(zoom).toEqual({scale: 4, x: 600, y: -200});
});
