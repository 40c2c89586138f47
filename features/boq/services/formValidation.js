import { parseInputs } from '@saoek/engine/validation.js';
import { toFormErrors } from '../../calculation/services/draftValidation';

/** An empty rate field is an unknown rate, not zero. */
export function readRate(draft) {
  return draft?.invalidText?.trim() === '' ? null : draft;
}

/** Returns the Formik errors of draft `values` under `schema`. */
export function findFormErrors(t, schema, values) {
  return toFormErrors(t, values, parseInputs(schema, values).issues);
}
