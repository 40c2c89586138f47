import { MINIMUM_SEGMENT_PERCENT } from '@saoek/engine/calculators/peb/inputs.js';

/** Returns `count` draft segments. An added segment continues the last one at constant depth with the same plates. */
export function resizeSegments(segments, count) {
  const resized = segments.slice(0, count);
  while (resized.length < count) {
    const last = resized.at(-1);
    const lastStart = typeof last.startPercent === 'number' ? last.startPercent : 0;
    const evenStart = Math.round((100 * resized.length) / count);
    resized.push({ ...last, startPercent: Math.max(evenStart, lastStart + MINIMUM_SEGMENT_PERCENT) });
  }
  return resized;
}
