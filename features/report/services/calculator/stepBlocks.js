import { formatStep } from '@saoek/engine/steps.js';
import { formatClause } from '../../../calculation/services/resultText';

function formatCalculation(step, resultText) {
  const { formula, substitution, result } = formatStep(step);
  return [
    ...formula,
    ...(substitution ? [{ text: ' = ' }, ...substitution] : []),
    { text: ' = ' },
    { text: (resultText ?? result).replaceAll(' ', '\u00a0'), isStrong: true },
  ];
}

/** `verdictText` replaces the result of the last step. */
export function createStepTable(t, steps, verdictText) {
  return {
    type: 'table',
    columns: [
      { title: t('report:column.step'), widthFraction: 0.25 },
      { title: t('report:column.calculation'), widthFraction: 0.58 },
      { title: t('column.clause'), widthFraction: 0.17 },
    ],
    rows: steps.map((step, index) => [
      t(`step.${step.name}`),
      formatCalculation(step, index === steps.length - 1 ? verdictText : undefined),
      formatClause(t, step.clause),
    ]),
  };
}
