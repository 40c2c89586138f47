/** Returns the document under which all of a user's data is stored, and which `deleteAccount` removes recursively. */
export function getUserDocument(firestore, uid) {
  return firestore.collection('users').doc(uid);
}

/** Markers are outside the user's document, so that an interrupted deletion can resume. */
export function getDeletionMarkers(firestore) {
  return firestore.collection('deletions');
}

export function getDeletionMarker(firestore, uid) {
  return getDeletionMarkers(firestore).doc(uid);
}
