import { createEstimateFromDrafts } from '../../boq/services/createEstimate';

const FILE_EXTENSION = /\.(pdf|jpe?g|png|hei[cf])$/i;

/** Returns the id of the BOQ project of a reply's draft, and creates it unless this phone has done so and still has it. */
export async function openDraft(database, messageId, { fileName, items }) {
  const stateKey = `draftProject/${messageId}`;
  const existingId = await database.syncStore.readState(stateKey);
  if (existingId && (await database.projects.get(existingId))) return existingId;

  const drafts = items.map(({ sheet, assumption, ...item }) => ({ ...item, note: `${sheet}: ${assumption}` }));
  const projectId = await createEstimateFromDrafts(database, {
    name: fileName.replace(FILE_EXTENSION, '') || fileName,
    drafts,
  });
  await database.syncStore.writeState(stateKey, projectId);
  return projectId;
}
