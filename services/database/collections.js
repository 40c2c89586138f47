/**
 * The stored collections. Besides its `columns`, every table has `id`, `updatedAt`, `syncedUpdatedAt` and `deleted`.
 * Lists omit `largeColumns`. A tombstone is given the values of `clearedOnDelete`.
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
  },
];
