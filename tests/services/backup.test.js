import {readFileSync} from 'fs';
import fc from 'fast-check';
import JSZip from 'jszip';
import {LIMITS} from '../../src/data/limits';
import {InvalidBackup, manifestFor} from '../../src/domain/backup/manifest';
import {migrate} from '../../src/domain/backup/migrations';
import {readZip} from '../../src/services/backup/readZip';
import {writeZip} from '../../src/services/backup/writeZip';
import {
  aClient,
  allData,
  anEvent,
  aSegment,
  aTask,
  aTransaction,
} from '../support/records';

const data = allData({
  events: [anEvent({clientId: 'client'})],
  segments: [aSegment({script: 'Welcome 🎤 祝辞'})],
  tasks: [aTask()],
  clients: [aClient()],
  transactions: [aTransaction({eventId: 'event'})],
  settings: {theme: 'dark'},
});
const manifest = manifestFor(data, 0);
const read = bytes => readZip(bytes, () => {});
const write = (tables, max) => writeZip(tables, 0, () => {}, max);

function zipOf(
  changes,
  {folder = '', print = JSON.stringify, compression} = {},
) {
  const zip = new JSZip();
  for (const [name, value] of Object.entries({manifest, ...data, ...changes})) {
    if (value)
      zip.file(
        `${folder}${name}.json`,
        typeof value === 'string' ? value : print(value),
      );
  }
  return zip.generateAsync({type: 'nodebuffer', compression});
}

afterEach(() => jest.restoreAllMocks());

test('emoji and many scripts survive a round trip', async () => {
  const word = fc.constantFrom(
    '👨‍👩‍👧',
    '🎤',
    'Đà Nẵng',
    'été',
    'ñß',
    '祝辞',
    'ようこそ',
    '진행',
    'स्वागत',
    'Привет',
    'مرحبا',
    'สวัสดี',
    '"\\\n',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(word, {minLength: 1, maxLength: 10}),
      async words => {
        const tables = {
          ...data,
          segments: [aSegment({script: words.join('').repeat(200)})],
        };
        expect(await read(await write(tables))).toEqual(tables);
      },
    ),
    {seed: 1, numRuns: 20},
  );
});

test('a schema 1 backup opens', async () => {
  expect(
    await read(readFileSync(require.resolve('../fixtures/schema-1.zip'))),
  ).toEqual(data);
});

test.each([
  ['inside a folder', {}, {folder: 'backup/'}],
  ['with stray files', {'__MACOSX/manifest': 'x', notes: 'x'}, {}],
  [
    'with a BOM, CRLF and indents',
    {},
    {
      print: value =>
        `\uFEFF${JSON.stringify(value, null, 2).replace(/\n/g, '\r\n')}`,
    },
  ],
])('restores %s', async (_, changes, options) => {
  expect(await read(await zipOf(changes, options))).toEqual(data);
});

test('restores without settings', async () => {
  expect(await read(await zipOf({settings: null}))).toEqual({
    ...data,
    settings: {},
  });
});

test.each([
  ['missing', {manifest: null}],
  ['missing', {tasks: null}],
  ['format', {manifest: {...manifest, format: 'other'}}],
  ['newer', {manifest: {...manifest, schemaVersion: 2}}],
  ['json', {events: '[{'}],
  ['counts', {tasks: []}],
  ['record', {tasks: [aTask({title: ''})]}],
  [
    'repeated',
    {
      manifest: {...manifest, counts: {...manifest.counts, clients: 2}},
      clients: [aClient(), aClient()],
    },
  ],
  ['reference', {tasks: [aTask({eventId: 'gone'})]}],
])('refuses with the cause "%s" (%#)', async (cause, changes) => {
  await expect(read(await zipOf(changes))).rejects.toThrow(
    `backup.cause.${cause}`,
  );
});

test('refuses a truncated file and a bad CRC', async () => {
  const bytes = await zipOf({});
  await expect(read(bytes.subarray(0, -40))).rejects.toThrow('cause.notZip');
  bytes.write('r', bytes.indexOf('Riverside'));
  await expect(read(bytes)).rejects.toThrow('cause.damaged');
});

test('stops inflating at the limit when the declared size lies', async () => {
  jest.replaceProperty(LIMITS, 'backupBytes', 100000);
  const bytes = await zipOf(
    {tasks: ' '.repeat(1000000)},
    {compression: 'DEFLATE'},
  );
  // The directory holds an entry's size 22 bytes before its name.
  bytes.writeUInt32LE(10, bytes.lastIndexOf('tasks.json') - 22);
  await expect(read(bytes)).rejects.toThrow('cause.tooLarge');
});

test('an export past the limit says so', async () => {
  await expect(write(data, 100)).rejects.toThrow('backup.tooLarge');
});

test('a changed byte gives the same tables or an InvalidBackup', async () => {
  const original = readFileSync(require.resolve('../fixtures/schema-1.zip'));
  await fc.assert(
    fc.asyncProperty(
      fc.nat(original.length - 1),
      fc.nat(255),
      async (at, byte) => {
        const bytes = Buffer.from(original).fill(byte, at, at + 1);
        const result = await read(bytes).catch(error => {
          if (error instanceof InvalidBackup) return data;
          throw error;
        });
        expect({...result, settings: data.settings}).toEqual(data);
      },
    ),
    {seed: 1, numRuns: 150},
  );
});

test('migrate runs each step from the stored version on', () => {
  const add = step => list => [...list, step];
  expect(migrate([], 2, {1: add(1), 2: add(2), 3: add(3)}, 4)).toEqual([2, 3]);
});
