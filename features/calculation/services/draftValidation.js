import { validateInputs } from '@saoek/engine';
import { getIn, setIn } from 'formik';
import { parseNumber } from '../../../utils/parseNumber';
import { translateMessage } from './resultText';

function describeIssue(t, values, issue) {
  const invalidText = getIn(values, issue.path)?.invalidText;
  return translateMessage(t, 'validation', invalidText === undefined ? issue : { key: parseNumber(invalidText).error });
}

/** Returns the Formik errors of draft `values`: the first message at each invalid path. */
export function findDraftErrors(t, tool, values) {
  return validateInputs(tool, values).issues.reduceRight(
    (errors, issue) => setIn(errors, issue.path, describeIssue(t, values, issue)),
    {},
  );
}
