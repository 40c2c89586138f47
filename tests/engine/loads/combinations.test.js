import { createStrengthCombinations } from '@saoek/engine/loads/combinations.js';

const AISC_IDS = ['1.4D', '1.2D + 1.6L', '1.2D + 1.6L + 0.8W1', '1.2D + L + 1.6W1', '0.9D + 1.6W1'];

function listIds(combinationSet) {
  return createStrengthCombinations(combinationSet, ['W1']).map((combination) => combination.id);
}

test('the AISC set scales the 50-year wind by 1.6', () => {
  expect(listIds('aisc')).toEqual(AISC_IDS);
});

test('the envelope adds clause 7 of the Thai regulation', () => {
  expect(listIds('envelope')).toEqual([...AISC_IDS, '1.4D + 1.7L', '1.05D + 1.275L + 1.6W1']);
});

test('superimposed dead load does not resist uplift', () => {
  const uplift = createStrengthCombinations('envelope', ['W1']).find(({ id }) => id === '0.9D + 1.6W1');
  expect(uplift.terms.map((term) => term.loadCase)).toEqual(['dead', 'W1']);
});
