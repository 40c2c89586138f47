import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSectionSearch } from './useSectionSearch';

/** Starts `runTask(search)` on mount, and again for each `restart()`. `data` is its value, or null after `cancel`. */
export function useSearchTask(runTask) {
  const { search, cancel, progress } = useSectionSearch();
  const { mutate, data, isError, isPending, isIdle } = useMutation({ mutationFn: () => runTask(search) });
  useEffect(() => mutate(), [mutate]);
  return { restart: () => mutate(), cancel, progress, data, isError, isSearching: isIdle || isPending };
}
