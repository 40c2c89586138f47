import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readCsvFixture(fileName) {
  return parse(readFileSync(join(__dirname, '../fixtures', fileName)), { columns: true });
}
