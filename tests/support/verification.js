import { runCase } from '../../scripts/verify/runCases.mjs';

/** Defines one test for each verification case: it passes, or is skipped if its id is in `skippedIds`. */
export function testVerificationCases(cases, skippedIds = []) {
  test.each(cases.map((verificationCase) => [verificationCase.id, verificationCase]))('%s', (id, verificationCase) => {
    const { status, reason, comparisons } = runCase(verificationCase);
    const deviations = comparisons.filter((comparison) => !comparison.pass);
    expect({ status, reason, deviations }).toMatchObject({
      status: skippedIds.includes(id) ? 'skipped' : 'passed',
      deviations: [],
    });
  });
}
