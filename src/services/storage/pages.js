import {groupBy} from '../../domain/lists';

// Android cannot read a value much over 2 MB, and a tick rewrites one page.
export const PAGE_BYTES = 256 * 1024;

// New pages are left with room to grow, so that a tick seldom splits one.
const FILL_BYTES = (PAGE_BYTES * 7) / 8;

// A larger event flows over into the next page. That keeps pages two-thirds
// full, and the largest restore under the 999 keys of one batch.
const WHOLE_GROUP_BYTES = FILL_BYTES / 3;

const encoder = new TextEncoder();
const bytesOf = text => encoder.encode(text).length;

function unitsOf(records) {
  const json = JSON.stringify(records).slice(1, -1);
  const bytes = bytesOf(json) + 1;
  return bytes <= WHOLE_GROUP_BYTES || records.length === 1
    ? [{records, json, bytes}]
    : records.flatMap(record => unitsOf([record]));
}

/** Records as one or more `{records, json}` pages, with each group kept together. */
export function packPages(records, groupOf) {
  const json = JSON.stringify(records);
  if (json.length <= PAGE_BYTES && bytesOf(json) <= PAGE_BYTES)
    return [{records, json}];
  const groups = [...groupBy(records, groupOf).values()];
  const units = groups.flatMap(unitsOf);

  const pages = [[]];
  let used = 0;
  for (const unit of units) {
    if (used > 0 && used + unit.bytes > FILL_BYTES) {
      pages.push([]);
      used = 0;
    }
    pages[pages.length - 1].push(unit);
    used += unit.bytes;
  }
  return pages.map(page => ({
    records: page.flatMap(unit => unit.records),
    json: `[${page.map(unit => unit.json).join(',')}]`,
  }));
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
