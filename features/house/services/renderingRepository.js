// Only the server writes renderings. These functions store its responses ahead of the next sync.
import { getCollection } from '../../../services/database/collections';

export function storeRendering(database, rendering) {
  return database.syncStore.mergeRecords(getCollection('renderings'), [{ deleted: false, ...rendering }]);
}

/** Returns a project's renderings, newest first, each with its parameters as `house`. */
export async function listRenderings(database, projectId) {
  return (await database.renderings.list({ projectId }))
    .map((record) => ({ ...record, house: JSON.parse(record.params) }))
    .sort((first, second) => second.createdAt - first.createdAt);
}
