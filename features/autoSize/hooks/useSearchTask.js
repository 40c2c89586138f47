import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSectionSearch } from './useSectionSearch';

/**
 * Starts `runTask(search, undefined)` on mount, and again for each `start(parameters)`. `data` is its value, or null
 * after `cancel`.
 */
export function useSearchTask(runTask) {
  const { search, cancel, progress } = useSectionSearch();
  const {
    mutate: start,
    data,
    isError,
    isPending,
    isIdle,
  } = useMutation({ mutationFn: (parameters) => runTask(search, parameters) });
  useEffect(() => start(), [start]);
  return { start, cancel, progress, data, isError, isSearching: isIdle || isPending };
}
