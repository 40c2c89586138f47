function hasSameContent(collection, first, second) {
  return first.deleted === second.deleted && collection.columns.every((column) => first[column] === second[column]);
}

/** Returns the rows that keep `loser` as a marked duplicate: none if it holds no edit or the collection has no mark. */
function createDuplicates({ collection, loser, winner, createId }) {
  if (loser.deleted || !collection.columns.includes('conflictOf') || hasSameContent(collection, loser, winner))
    return [];
  return [{ ...loser, id: createId(), conflictOf: loser.id, syncedUpdatedAt: null }];
}

/**
 * Returns the rows to write on this device, given the server's version `remote` and the device's version `local`, which
 * is null for an unknown record. `writerId` identifies this device's database.
 */
export function mergeRecord({ collection, local, remote, writerId, createId }) {
  // A tombstone has no columns, so it takes those of the local row.
  const received = { ...local, ...remote, syncedUpdatedAt: remote.updatedAt };
  if (!local) return remote.deleted ? [] : [received];

  const isAlreadyMerged = local.syncedUpdatedAt !== null && remote.updatedAt <= local.syncedUpdatedAt;
  if (isAlreadyMerged) return [];

  const isUnchangedLocally = local.updatedAt === local.syncedUpdatedAt;
  if (isUnchangedLocally) return [received];

  // The server has this device's own push, whose response was lost. The local row already contains that edit.
  const rebased = { ...local, syncedUpdatedAt: remote.updatedAt };
  if (remote.writerId === writerId) return [rebased];

  // The server wins a tie, because it accepts only a higher updatedAt.
  const [winner, loser] = local.updatedAt > remote.updatedAt ? [rebased, received] : [received, local];
  return [winner, ...createDuplicates({ collection, loser, winner, createId })];
}
