import fc from 'fast-check';
import {intoBlocks} from '../../src/domain/blocks';
import {times} from '../support/records';

const numbers = count => times(count, index => index);

test('a new list is cut into blocks of the given size', () => {
  expect(intoBlocks(numbers(7), 3)).toEqual([[0, 1, 2], [3, 4, 5], [6]]);
  expect(intoBlocks([], 3)).toEqual([]);
});

test.each([
  ['added', [0, 1, 2, 3, 'new', 4, 5, 6], [3, 'new', 4, 5]],
  ['removed', [0, 1, 2, 3, 5, 6], [3, 5]],
])('an item %s changes its own block and no other', (_, items, middle) => {
  const before = intoBlocks(numbers(7), 3);
  const after = intoBlocks(items, 3, before);
  expect(after[0]).toBe(before[0]);
  expect(after[1]).toEqual(middle);
  expect(after[2]).toBe(before[2]);
});

test('blocks stay small, whether items come one by one or all at once', () => {
  const oneByOne = numbers(200).reduce(
    (blocks, last) => intoBlocks(numbers(last + 1), 10, blocks),
    [],
  );
  const atOnce = intoBlocks(numbers(200), 10, intoBlocks(numbers(5), 10));
  for (const block of [...oneByOne, ...atOnce])
    expect(block.length).toBeLessThanOrEqual(20);
});

test('through any edits the blocks hold the list, in order', () => {
  const lists = fc.array(fc.shuffledSubarray(numbers(60)), {minLength: 1});
  fc.assert(
    fc.property(lists, edits => {
      let blocks;
      for (const items of edits) {
        blocks = intoBlocks(items, 5, blocks);
        expect(blocks.flat()).toEqual(items);
        expect(blocks).not.toContainEqual([]);
      }
    }),
    {seed: 1},
  );
});
