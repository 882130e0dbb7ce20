import {inPieces, sameItems} from './lists';

/**
 * Cuts a list into blocks of about `size`. It cuts where `before` was cut and
 * gives the same array for a block that is unchanged, so that adding or removing
 * an item changes one block and shifts nothing along.
 */
export function intoBlocks(items, size, before = []) {
  const old = new Map(before.map(block => [block[0], block]));
  const runs = [];
  for (const item of items) {
    if (runs.length === 0 || old.has(item)) runs.push([]);
    runs[runs.length - 1].push(item);
  }
  return runs
    .flatMap(run => (run.length > 2 * size ? inPieces(run, size) : [run]))
    .map(block =>
      sameItems(block, old.get(block[0])) ? old.get(block[0]) : block,
    );
}
