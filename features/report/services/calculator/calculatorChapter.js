import { CALCULATOR_DEFINITIONS } from '../../../calculation/definitions';
import { getProjectStatus } from '../../../projects/services/projectRepository';
import { createCalculatorContent } from './calculatorContent';

export function loadCalculatorChapter({ project }) {
  const { tool } = project;
  return {
    isStale: getProjectStatus(project) !== 'calculated',
    sourceProjectIds: [],
    createContent: ({ t, detail }) =>
      createCalculatorContent({
        t,
        tool,
        detail,
        definition: CALCULATOR_DEFINITIONS[tool],
        result: JSON.parse(project.result),
      }),
  };
}
