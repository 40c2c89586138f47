// The live load patterns that give a continuous member its extreme forces.

/** Loads the two spans that meet at interior support `supportIndex`, and alternate spans beyond them. */
function isLoadedForSupport(spanIndex, supportIndex) {
  const distance = spanIndex <= supportIndex ? supportIndex - spanIndex : spanIndex - supportIndex - 1;
  return distance % 2 === 0;
}

/**
 * Returns `{ id, spanIndices }` for live load on alternate spans and beside each interior support, with the ids of
 * LIVE_SYMBOLS. A pattern that loads no span, or every span, is left out.
 */
export function listSpanPatterns(interiorSupportNames) {
  const allIndices = Array.from({ length: interiorSupportNames.length + 1 }, (_, index) => index);
  return [
    { id: 'liveOdd', spanIndices: allIndices.filter((index) => index % 2 === 0) },
    { id: 'liveEven', spanIndices: allIndices.filter((index) => index % 2 === 1) },
    ...interiorSupportNames.map((name, supportIndex) => ({
      id: `liveAt${name}`,
      spanIndices: allIndices.filter((index) => isLoadedForSupport(index, supportIndex)),
    })),
  ].filter(({ spanIndices }) => spanIndices.length > 0 && spanIndices.length < allIndices.length);
}
