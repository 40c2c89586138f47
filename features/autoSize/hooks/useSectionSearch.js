import { searchSections } from '@saoek/engine';
import { useCallback, useEffect, useRef, useState } from 'react';
import { yieldToUi } from '../../../utils/scheduling';

// The search runs for this long between turns of the UI.
const SLICE_DURATION_MS = 30;

/**
 * Runs `searchSections` without blocking the UI. `search(tool, inputs, options)` resolves to its outcome, or to null
 * if `cancel`, a later search or unmounting stops it. `progress` is the latest progress, or null when idle.
 */
export function useSectionSearch() {
  const [progress, setProgress] = useState(null);
  const activeSearch = useRef(null);

  const cancel = useCallback(() => {
    activeSearch.current = null;
    setProgress(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  const search = useCallback(
    async (tool, inputs, options) => {
      const generator = searchSections(tool, inputs, options);
      activeSearch.current = generator;
      let step = { value: { roundCount: 0 } };
      try {
        while (!step.done) {
          setProgress(step.value);
          await yieldToUi();
          if (activeSearch.current !== generator) return null;
          const sliceEnd = Date.now() + SLICE_DURATION_MS;
          do step = generator.next();
          while (!step.done && Date.now() < sliceEnd);
        }
        return step.value;
      } finally {
        if (activeSearch.current === generator) cancel();
      }
    },
    [cancel],
  );

  return { search, cancel, progress };
}
