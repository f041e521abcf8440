import fc from 'fast-check';

import { AudioHistory } from './AudioHistory';

const flattenBlocks = (blocks) => blocks.flatMap((block) => [...block]);

it('returns the latest samples, whatever the block sizes', () => {
  const property = fc.property(
    fc.array(fc.int16Array({ maxLength: 12 })),
    fc.integer({ min: 1, max: 20 }),
    (blocks, sampleCount) => {
      const history = new AudioHistory(20);
      blocks.forEach((block) => history.append(block));

      expect(flattenBlocks(history.readLatest(sampleCount))).toEqual(flattenBlocks(blocks).slice(-sampleCount));
    },
  );

  fc.assert(property, { seed: 1 });
});

it('retains at most one block beyond its minimum', () => {
  const history = new AudioHistory(25);

  for (let index = 0; index < 1000; index++) history.append(new Int16Array(10));

  expect(flattenBlocks(history.readLatest(10_000))).toHaveLength(30);
});
