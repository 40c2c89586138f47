import { findMaximumBy } from '@saoek/engine/utils/numbers.js';
import { formatCheckRatio, formatCheckTitle } from '../../calculation/services/resultText';

/** Names the check that no section satisfies, and the input that would relieve it. */
export function describeSizingFailure(t, tool, result) {
  if (result.pass) return t('autoSize:limitsTooTight');
  const check = findMaximumBy(result.checks, (candidate) => candidate.ratio);
  const adviceKeys = [check.checkName, `${tool}.${check.groupId}`, `${tool}.default`].map(
    (key) => `autoSize:advice.${key}`,
  );
  return t('autoSize:nothingPasses', {
    check: formatCheckTitle(t, check),
    ratio: formatCheckRatio(check),
    advice: t(adviceKeys),
  });
}
