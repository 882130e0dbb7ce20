import fc from 'fast-check';
import {migrate} from '../../src/domain/backup/migrations';
import {readZip} from '../../src/services/backup/readZip';
import {writeZip} from '../../src/services/backup/writeZip';
import {backupData as data, SCHEMA_1_ZIP} from '../support/backups';
import {allData, aSegment} from '../support/records';

const read = bytes => readZip(bytes, () => {});
const write = (tables, max) => writeZip(tables, 0, () => {}, max);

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

test('an empty app exports a valid file', async () => {
  expect(await read(await write(allData()))).toEqual(allData());
});

test('a schema 1 backup opens', async () => {
  expect(await read(SCHEMA_1_ZIP)).toEqual(data);
});

test('an export past the limit says so', async () => {
  await expect(write(data, 100)).rejects.toThrow('backup.tooLarge');
});

test('migrate runs each step from the stored version on', () => {
  const add = step => list => [...list, step];
  expect(migrate([], 2, {1: add(1), 2: add(2), 3: add(3)}, 4)).toEqual([2, 3]);
});
