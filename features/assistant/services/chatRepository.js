import { getCollection } from '../../../services/database/collections';

export async function listMessages(database, threadId) {
  return (await database.chatMessages.list({ threadId })).sort((first, second) => first.createdAt - second.createdAt);
}

/** Only the server writes threads and messages. This stores its response ahead of the next sync. */
function mergeRecords(database, collectionName, records) {
  return database.syncStore.mergeRecords(getCollection(collectionName), records);
}

export function saveMessages(database, messages) {
  return mergeRecords(database, 'chatMessages', messages);
}

/** Stores the reply of a function that answers in a thread. */
export async function saveExchange(database, { thread, messages }) {
  await saveMessages(database, messages);
  await mergeRecords(database, 'chatThreads', [thread]);
}

export async function deleteThread({ functions, database }, threadId) {
  const { thread, messages } = await functions.call('deleteThread', { threadId });
  await saveExchange(database, { thread, messages });
  await writeDraft(database, threadId, '');
}

export async function readDraft(database, draftId) {
  return (await database.syncStore.readState(`chatDraft/${draftId}`)) ?? '';
}

export function writeDraft(database, draftId, text) {
  return database.syncStore.writeState(`chatDraft/${draftId}`, text);
}
