// firestore.rules refuses a result above 800 kB, which the largest ones exceed as plain JSON. Nearly half of that is the
// property names of their table rows, so a large result is stored with each list of names written once. Packing is
// lossless: unpacking returns the same text.

const MAXIMUM_PLAIN_LENGTH = 300000;
const PACKED_PREFIX = '{"packedResult":';
const TABLE_NAMES = ['checks', 'reactions'];

/** A packed row is the index of its property names in `keyLists`, followed by its values. */
function packTable(table) {
  const keyLists = [...new Set(table.map((row) => Object.keys(row).join()))];
  const rows = table.map((row) => [keyLists.indexOf(Object.keys(row).join()), ...Object.values(row)]);
  return { keyLists: keyLists.map((keyList) => keyList.split(',')), rows };
}

function unpackTable({ keyLists, rows }) {
  return rows.map(([keyListIndex, ...values]) =>
    Object.fromEntries(keyLists[keyListIndex].map((key, index) => [key, values[index]])),
  );
}

function convertTables(result, convertTable) {
  return { ...result, ...Object.fromEntries(TABLE_NAMES.map((name) => [name, convertTable(result[name])])) };
}

/** Returns `record` as Firestore stores it. Only a project with a large `result` changes. */
export function packRecord(record) {
  if (!(record.result?.length > MAXIMUM_PLAIN_LENGTH)) return record;
  return { ...record, result: JSON.stringify({ packedResult: convertTables(JSON.parse(record.result), packTable) }) };
}

/** Reverses `packRecord`. */
export function unpackRecord(record) {
  if (!record.result?.startsWith(PACKED_PREFIX)) return record;
  return { ...record, result: JSON.stringify(convertTables(JSON.parse(record.result).packedResult, unpackTable)) };
}
