/** The imperfection factors of the EN 1993-1-1 buckling curves. */
export const IMPERFECTION_FACTORS = { b: 0.34, c: 0.49 };

/** Returns χ for the relative slenderness `λ` and the imperfection factor `α`. */
export function getReductionFactor(λ, α, clause, steps) {
  const Φ = 0.5 * (1 + α * (λ - 0.2) + λ ** 2);
  const χ = Math.min(1, 1 / (Φ + Math.sqrt(Φ ** 2 - λ ** 2)));
  steps?.add('bucklingParameter', 'Φ = 0.5 * (1 + α * (λ - 0.2) + λ^2)', { α, λ }, Φ, '', clause);
  steps?.add('bucklingReduction', 'χ = min(1, 1 / (Φ + sqrt(Φ^2 - λ^2)))', { Φ, λ }, χ, '', clause);
  return χ;
}
