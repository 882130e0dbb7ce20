import {cachedByIdentity, groupBy, sumOf} from '../../domain/lists';

// Android cannot read a value much over 2 MB, and a tick rewrites one page.
export const PAGE_BYTES = 256 * 1024;

// New pages are left with room to grow, so that a tick seldom splits one.
const FILL_BYTES = (PAGE_BYTES * 7) / 8;

// A larger event flows over into the next page. That keeps pages two-thirds
// full, and the largest restore under the 999 keys of one batch.
const WHOLE_GROUP_BYTES = FILL_BYTES / 3;

const encoder = new TextEncoder();

/**
 * A record's JSON and its size with the comma after it. Records never change in
 * place, so a tick encodes only the one it replaces.
 */
export const encoded = cachedByIdentity(record => {
  const json = JSON.stringify(record);
  return {json, bytes: encoder.encode(json).length + 1};
});

const bytesOf = records => sumOf(records, record => encoded(record).bytes);

const pageOf = records => ({
  records,
  json: `[${records.map(record => encoded(record).json).join(',')}]`,
});

const unitsOf = group =>
  bytesOf(group) <= WHOLE_GROUP_BYTES ? [group] : group.map(record => [record]);

/** Records as one or more `{records, json}` pages, with each group kept together. */
export function packPages(records, groupOf) {
  if (bytesOf(records) < PAGE_BYTES) return [pageOf(records)];
  const pages = [[]];
  let used = 0;
  for (const unit of [...groupBy(records, groupOf).values()].flatMap(unitsOf)) {
    const bytes = bytesOf(unit);
    if (used > 0 && used + bytes > FILL_BYTES) {
      pages.push([]);
      used = 0;
    }
    pages[pages.length - 1].push(...unit);
    used += bytes;
  }
  return pages.map(pageOf);
}

/** A stored page's records. A missing or broken page throws: it is not empty. */
export function checkPage(records) {
  if (
    !Array.isArray(records) ||
    !records.every(record => typeof record?.id === 'string')
  ) {
    throw new Error('A stored page is not a list of records');
  }
  return records;
}
