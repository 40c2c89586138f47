import steelCases from '../../fixtures/steel-cases.json';
import { testVerificationCases } from '../../support/verification';

describe('AISC Design Guide 31', () => {
  testVerificationCases(steelCases.cases.filter(({ id }) => id.startsWith('dg31-')));
});

describe('SCI P355', () => {
  testVerificationCases(steelCases.cases.filter(({ id }) => id.startsWith('sci-')));
});
