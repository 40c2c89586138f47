import { createTemplateInputs, templateAnswersSchema } from '@saoek/engine/calculators/simple/templates.js';
import { formatNumber } from '@saoek/engine/utils/format.js';
import { parseInputs } from '@saoek/engine/validation.js';
import { findFormErrors } from '../../calculation/services/draftValidation';
import { createProject, saveProjectResult } from '../../projects/services/projectRepository';

/** Returns the Formik errors of draft template `answers`. */
export function findAnswerErrors(t, answers) {
  return findFormErrors(t, templateAnswersSchema, answers);
}

/** Returns the calculator inputs of draft `answers`, or null if an answer is invalid. */
export function parseTemplateInputs(answers) {
  const { inputs: validAnswers } = parseInputs(templateAnswersSchema, answers);
  return validAnswers && createTemplateInputs(validAnswers);
}

/** Creates a project that is named after valid `answers`, with the sized design in `result` if there is one. Returns its id. */
export async function createTemplateProject(database, t, answers, result) {
  const inputs = result?.inputs ?? createTemplateInputs(answers);
  const name = t('templateProjectName', {
    template: t(`template.${answers.templateId}`),
    width: formatNumber(answers.width, 4),
    length: formatNumber(answers.length, 4),
  });
  const projectId = await createProject(database, { tool: 'simple', name, inputs });
  if (result) await saveProjectResult(database, projectId, result);
  return projectId;
}
