/** Converts `[condition, key, values]` rows to the messages `{ key, values }` whose condition holds. */
export function selectMessages(rows) {
  return rows.filter(([condition]) => condition).map(([, key, values = {}]) => ({ key, values }));
}
