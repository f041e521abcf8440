import { DoubleTapFilter } from './DoubleTapFilter';

const FIRST_TAP = { controlId: 'continue', timeMs: 10_000, touch: { x: 200, y: 770, timeMs: 0 } };

const createTouch = (x, timeMs) => ({ x, y: 770, timeMs });

it.each([
  ['rejects', 'elsewhere on the same control', { timeMs: 10_150, touch: createTouch(300, 150) }],
  [
    'rejects',
    'on the control that a slow render put there',
    { controlId: 'tab', timeMs: 10_900, touch: createTouch(205, 150) },
  ],
  ['accepts', 'on another control elsewhere', { controlId: 'tab', timeMs: 10_150, touch: createTouch(300, 150) }],
  ['accepts', 'after 300 ms', { timeMs: 10_300, touch: createTouch(200, 300) }],
  ['accepts', 'after the clock was set back', { timeMs: 0, touch: null }],
])('%s a second tap %s', (expectedResult, _description, changes) => {
  const filter = new DoubleTapFilter();
  filter.acceptTap(FIRST_TAP);

  expect(filter.acceptTap({ ...FIRST_TAP, ...changes })).toBe(expectedResult === 'accepts');
});
