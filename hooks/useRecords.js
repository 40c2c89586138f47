import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

export const DatabaseContext = createContext(null);

// Local data changes only through writes that update or invalidate the cache.
const LOCAL_QUERY_OPTIONS = { staleTime: Infinity };

export function useDatabase() {
  return use(DatabaseContext);
}

/**
 * Queries `load(database)`, and reloads it after any write to `collection`. `key` identifies it within the collection.
 * A screen that is not focused reloads when it is shown again.
 */
export function useListQuery(collection, key, load) {
  const database = useDatabase();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [collection, 'list', key],
    queryFn: () => load(database),
    subscribed: useIsFocused(),
  });
}

/** Queries the records that match `filter`. */
export function useRecordList(collection, filter = {}) {
  return useListQuery(collection, filter, (database) => database[collection].list(filter));
}

/** Queries one whole record. Its data is null if the record is missing or deleted. */
export function useRecord(collection, id) {
  const database = useDatabase();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [collection, 'record', id],
    queryFn: () => database[collection].get(id),
  });
}

/** Applies a database change event to the cache. A change without an `id` concerns the whole collection. */
export function applyRecordChange(queryClient, { collection, id, changes }) {
  const recordKey = id ? [collection, 'record', id] : [collection, 'record'];
  queryClient.invalidateQueries({ queryKey: [collection, 'list'] });
  if (changes) queryClient.setQueryData(recordKey, (record) => record && { ...record, ...changes });
  else queryClient.invalidateQueries({ queryKey: recordKey });
}
