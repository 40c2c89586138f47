import { cases } from '../../fixtures/footing-cases.json';
import { testVerificationCases } from '../../support/verification';

describe('footing verification cases', () => {
  testVerificationCases(cases, ['pile-cap-five-piles-strut-and-tie']);
});
