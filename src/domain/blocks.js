import {sameItems} from './lists';

/**
 * Cuts a list into blocks of about `size`. It cuts where `before` was cut and
 * gives the same array for a block that is unchanged, so that adding or removing
 * an item changes one block and shifts nothing along.
 */
export function intoBlocks(items, size, before = []) {
  const old = new Map(before.map(block => [block[0], block]));
  const known = new Set(before.flat());
  const blocks = [];
  let added = 0;
  for (const item of items) {
    const last = blocks[blocks.length - 1];
    if (!known.has(item)) added += 1;
    if (last && !old.has(item) && (added < size || last.length < size)) {
      last.push(item);
    } else {
      blocks.push([item]);
      added = 0;
    }
  }
  return blocks.map(block =>
    sameItems(block, old.get(block[0])) ? old.get(block[0]) : block,
  );
}
