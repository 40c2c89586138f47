import { randomUUID } from 'node:crypto';
import { createMemoryFiles } from '../../../dev/standIns/memoryFiles';
import { createMemorySqlite } from '../../../dev/standIns/memorySqlite';
import { openDatabase } from '../../../services/database/openDatabase';
import { createReportArchive } from '../../../services/reportArchive';
import { createPdfBytes } from '../../support/mediaFiles';

const FIELDS = { projectId: 'p1', fileName: 'Warehouse.pdf', language: 'th', detail: 'full' };
let database;
let mediaStore;
let archive;

function createArchive() {
  return createReportArchive(
    { files: createMemoryFiles(), createId: randomUUID },
    { uid: 'uid', database, mediaStore },
  );
}

beforeEach(async () => {
  database = await openDatabase({ ...createMemorySqlite(), createId: randomUUID }, 'reports.db');
  mediaStore = { put: jest.fn(async () => 'media://file'), flushRemovals: async () => {} };
  archive = createArchive();
});

test('keeps a report whose project has not been pulled yet', async () => {
  await archive.add(createPdfBytes(), FIELDS);
  await archive.sync();
  expect(await database.reports.list()).toHaveLength(1);
});

test('another phone cannot read a report before its upload', async () => {
  const report = await database.reports.get(await archive.add(createPdfBytes(), FIELDS));
  await expect(createArchive().read(report)).rejects.toMatchObject({ reason: 'notUploaded' });
});

test('starts no upload after the session has closed', async () => {
  await archive.add(createPdfBytes(), FIELDS);
  await archive.add(createPdfBytes(), FIELDS);
  mediaStore.put.mockImplementation(() => database.close());
  await expect(archive.sync()).rejects.toThrow('closed');
  expect(mediaStore.put).toHaveBeenCalledTimes(1);
});
