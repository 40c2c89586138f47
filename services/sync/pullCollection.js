const DEFAULT_PAGE_SIZE = 100;

// Firestore stamps a write shortly before it commits, so a record can appear behind one that was already pulled. Pulls
// therefore start this far behind the cursor until one has done so after this much time has passed.
const OVERLAP_MS = 5000;

const INITIAL_CURSOR = { serverTime: 0, receivedAt: 0, isSettled: true };

/** Merges the server's new records, one page a transaction. Each of `timeoutCount` halves the page size. */
export async function pullCollection({ syncStore, cloud, collection, getTime, timeoutCount }) {
  const cursorKey = `cursor/${collection.name}`;
  const pageSize = Math.ceil((collection.pageSize ?? DEFAULT_PAGE_SIZE) / 2 ** timeoutCount);
  const startedAt = getTime();
  const startCursor = (await syncStore.readState(cursorKey)) ?? INITIAL_CURSOR;

  let cursor = startCursor;
  let position = { serverTime: Math.max(0, cursor.serverTime - (cursor.isSettled ? 0 : OVERLAP_MS * 1000)) };
  let page;
  do {
    page = await cloud.pullPage(collection.name, position, pageSize);
    if (page.length === 0) break;
    await syncStore.mergeRecords(collection, page);
    position = page.at(-1);
    if (position.serverTime > cursor.serverTime) {
      cursor = { serverTime: position.serverTime, receivedAt: getTime(), isSettled: false };
      await syncStore.writeState(cursorKey, cursor);
    }
  } while (page.length === pageSize);

  const hasOverlapPassed = Math.abs(startedAt - cursor.receivedAt) >= OVERLAP_MS;
  if (cursor === startCursor && !cursor.isSettled && hasOverlapPassed) {
    await syncStore.writeState(cursorKey, { ...cursor, isSettled: true });
  }
}
