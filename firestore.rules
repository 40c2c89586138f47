rules_version = '2';

// Whatever no rule allows is denied. Only the server, which bypasses these rules, writes a collection that has no
// write rule here.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedInAs(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token outlives its user by up to an hour, so the deletion marker is checked too.
    function isOwner(uid) {
      return isSignedInAs(uid)
        && request.auth.token.get('email_verified', false) == true
        && !exists(/databases/$(database)/documents/deletions/$(uid));
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isJsonText(value, maxBytes) {
      return value is string && value.toUtf8().size() <= maxBytes;
    }

    function isId(value) {
      return isText(value, 128) && value.size() > 0;
    }

    // Milliseconds since 1970, below the year 5000.
    function isTime(value) {
      return value is int && value >= 0 && value < 100000000000000;
    }

    // Checks the fields that the sync job adds to `columns`. A tombstone has no columns. `updatedAt` only rises, so a
    // stale copy cannot replace a newer record or its tombstone.
    function isSyncedRecord(id, columns) {
      let data = request.resource.data;
      let syncFields = ['id', 'updatedAt', 'deleted', 'writerId', 'serverUpdatedAt'];
      return data.deleted is bool
        && hasExactly(data, data.deleted ? syncFields : syncFields.concat(columns))
        && data.id == id
        && isId(id)
        && isId(data.writerId)
        && data.serverUpdatedAt == request.time
        && isTime(data.updatedAt)
        && (resource == null || data.updatedAt > resource.data.updatedAt);
    }

    function isTombstone() {
      return request.resource.data.deleted == true;
    }

    function isProfile(data) {
      return hasExactly(data, ['email', 'displayName', 'language', 'disclaimerAcceptedAt', 'createdAt'])
        && data.email == request.auth.token.email
        && isText(data.displayName, 80)
        && data.language in ['th', 'en']
        && isTime(data.disclaimerAcceptedAt)
        && isTime(data.createdAt);
    }

    function isProject(data) {
      return data.tool in ['truss', 'peb', 'cellular', 'simple', 'foundation', 'boq', 'house']
        && isText(data.name, 80)
        && data.name.size() > 0
        && isText(data.site, 200)
        && isText(data.owner, 200)
        && isJsonText(data.inputs, 200000)
        && (data.result == null || isJsonText(data.result, 800000))
        && data.status in ['draft', 'calculated', 'stale']
        && (data.maxRatio == null || data.maxRatio is number)
        && (data.engineVersion == null || data.engineVersion is int)
        && (data.conflictOf == null || isId(data.conflictOf))
        && isTime(data.createdAt);
    }

    function isReport(data) {
      return isId(data.projectId)
        && isId(data.fileId)
        && (data.fileUrl == null || data.fileUrl == 'media://' + data.fileId)
        && isText(data.fileName, 200)
        && data.language in ['th', 'en']
        && data.detail in ['summary', 'full']
        && data.size is int
        && isTime(data.createdAt);
    }

    function isRate(value) {
      return value == null || (value is number && value >= 0 && value <= 100000000);
    }

    function isBoqItem(data) {
      return isId(data.projectId)
        && data.position is number
        && isText(data.category, 40)
        && isText(data.description, 200)
        && isText(data.unit, 20)
        && isText(data.note, 500)
        && data.quantity is number && data.quantity >= 0 && data.quantity < 1000000000000
        && isRate(data.rate) && isRate(data.materialRate) && isRate(data.labourRate)
        && (data.priceId == null || isId(data.priceId))
        && data.hasCustomRate in [0, 1]
        && data.source in ['manual', 'calc', 'ai']
        && (data.sourceProjectId == null || isId(data.sourceProjectId))
        && (data.sourceLine == null || isJsonText(data.sourceLine, 2000))
        && data.needsReview in [0, 1]
        && (data.conflictOf == null || isId(data.conflictOf));
    }

    function isPrice(data) {
      return isId(data.priceId) && isRate(data.materialRate) && isRate(data.labourRate);
    }

    // A second phone reads its marker to learn that it must erase its local data.
    match /deletions/{uid} {
      allow get: if isSignedInAs(uid);
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create: if isOwner(uid) && isProfile(request.resource.data);
      allow update: if isOwner(uid)
        && isProfile(request.resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['email', 'displayName', 'language']);

      match /chatThreads/{id} {
        allow read: if isOwner(uid);
      }

      match /chatMessages/{id} {
        allow read: if isOwner(uid);
      }

      match /renderings/{id} {
        allow read: if isOwner(uid);
      }

      match /projects/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isSyncedRecord(id, ['tool', 'name', 'site', 'owner', 'inputs', 'result', 'status', 'maxRatio',
                                 'engineVersion', 'conflictOf', 'createdAt'])
          && (isTombstone() || isProject(request.resource.data));
      }

      match /boqItems/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isSyncedRecord(id, ['projectId', 'position', 'category', 'description', 'unit', 'note', 'quantity', 'rate',
                                 'materialRate', 'labourRate', 'priceId', 'hasCustomRate', 'source', 'sourceProjectId',
                                 'sourceLine', 'needsReview', 'conflictOf'])
          && (isTombstone() || isBoqItem(request.resource.data));
      }

      match /prices/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isSyncedRecord(id, ['priceId', 'materialRate', 'labourRate'])
          && (isTombstone() || isPrice(request.resource.data));
      }

      match /reports/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isSyncedRecord(id, ['projectId', 'fileId', 'fileUrl', 'fileName', 'language', 'detail', 'size',
                                 'createdAt'])
          && (isTombstone() || isReport(request.resource.data));
      }
    }
  }
}
