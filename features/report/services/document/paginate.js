/** Splits `fragments` into runs that must stay on one page. */
function groupFragments(fragments) {
  const runs = [];
  fragments.forEach((fragment, index) => {
    if (fragments[index - 1]?.keepsWithNext && !fragment.startsPage) runs.at(-1).push(fragment);
    else runs.push([fragment]);
  });
  return runs;
}

/** A frame takes its height each time that it opens. */
function measureRun(run, previousFragment) {
  return run.reduce((height, { frame, height: ownHeight }, index) => {
    const isFrameOpen = frame === (run[index - 1] ?? previousFragment)?.frame;
    return height + ownHeight + (frame && !isFrameOpen ? frame.height : 0);
  }, 0);
}

/** Returns the fragments of each page. A fragment with `startsPage` begins a new one, and no page is empty. */
export function paginateFragments(fragments, pageHeight) {
  const pages = [];
  let usedHeight = Infinity;
  for (const run of groupFragments(fragments)) {
    usedHeight += measureRun(run, pages.at(-1)?.at(-1));
    if (usedHeight > pageHeight || run[0].startsPage) {
      pages.push([]);
      usedHeight = measureRun(run);
    }
    pages.at(-1).push(...run);
  }
  return pages;
}

/** Returns the HTML of one page's fragments, each run of rows inside its frame. */
export function renderFragments(fragments) {
  return fragments
    .map(({ frame, html }, index) => {
      const opening = frame && frame !== fragments[index - 1]?.frame ? frame.opening : '';
      const closing = frame && frame !== fragments[index + 1]?.frame ? frame.closing : '';
      return opening + html + closing;
    })
    .join('');
}
