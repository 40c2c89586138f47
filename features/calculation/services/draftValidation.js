import { validateInputs } from '@saoek/engine';
import { parseInputs } from '@saoek/engine/validation.js';
import { getIn, setIn } from 'formik';
import { parseNumber } from '../../../utils/parseNumber';
import { translateMessage } from './resultText';

function describeIssue(t, values, issue) {
  const invalidText = getIn(values, issue.path)?.invalidText;
  return translateMessage(t, 'validation', invalidText === undefined ? issue : { key: parseNumber(invalidText).error });
}

/** Converts the validation `issues` of draft `values` to Formik errors: the first message at each invalid path. */
export function toFormErrors(t, values, issues) {
  return issues.reduceRight((errors, issue) => setIn(errors, issue.path, describeIssue(t, values, issue)), {});
}

/** Returns the Formik errors of draft `values` under the zod `schema`. */
export function findFormErrors(t, schema, values) {
  return toFormErrors(t, values, parseInputs(schema, values).issues);
}

export function findDraftErrors(t, tool, values) {
  return toFormErrors(t, values, validateInputs(tool, values).issues);
}
