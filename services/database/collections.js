/**
 * The stored collections. Besides its `columns`, every table has `id`, `updatedAt`, `syncedUpdatedAt` and `deleted`.
 * Lists omit `largeColumns`. A tombstone is given the values of `clearedOnDelete`. Each is synced with
 * `users/{uid}/<name>`, `pageSize` records at a time, and needs its block in firestore.rules.
 */
export const COLLECTIONS = [
  {
    name: 'projects',
    columns: [
      'tool',
      'name',
      'site',
      'owner',
      'status',
      'maxRatio',
      'engineVersion',
      'conflictOf',
      'createdAt',
      'inputs',
      'result',
    ],
    largeColumns: ['inputs', 'result'],
    clearedOnDelete: { inputs: '{}', result: null },
    pageSize: 25,
  },
  {
    name: 'reports',
    columns: ['projectId', 'fileId', 'fileUrl', 'fileName', 'language', 'detail', 'size', 'createdAt'],
  },
  {
    name: 'boqItems',
    columns: [
      'projectId',
      'position',
      'category',
      'description',
      'unit',
      'note',
      'quantity',
      'rate',
      'materialRate',
      'labourRate',
      'priceId',
      'hasCustomRate',
      'source',
      'sourceProjectId',
      'sourceLine',
      'needsReview',
      'conflictOf',
    ],
    clearedOnDelete: { description: '', note: '', sourceLine: null },
  },
  { name: 'prices', columns: ['priceId', 'materialRate', 'labourRate'] },
  { name: 'chatThreads', columns: ['title', 'projectId', 'createdAt'], clearedOnDelete: { title: '' } },
  {
    name: 'chatMessages',
    columns: [
      'threadId',
      'requestId',
      'projectId',
      'role',
      'text',
      'content',
      'citations',
      'tokens',
      'reportedAt',
      'createdAt',
    ],
    clearedOnDelete: { text: '', content: null, citations: '[]' },
  },
  {
    name: 'renderings',
    columns: ['projectId', 'params', 'imageUrl', 'savedAt', 'reportedAt', 'createdAt'],
    clearedOnDelete: { params: '{}' },
  },
];

export function getCollection(name) {
  return COLLECTIONS.find((collection) => collection.name === name);
}
