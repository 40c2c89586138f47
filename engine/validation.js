import { z } from 'zod';

export class InvalidInputsError extends Error {
  /** `issues` is a list of `{ path, key, values }`, where `key` is a message key. */
  constructor(issues) {
    const details = issues.map(({ path, key, values }) => `${path}: ${key} ${JSON.stringify(values)}`);
    super(`Invalid inputs. ${details.join('; ')}`);
    this.name = 'InvalidInputsError';
    this.issues = issues;
  }
}

/** Returns the schema of a finite number from `minimum` to `maximum`, inclusive. */
export function defineNumber(minimum, maximum) {
  return z.number().refine((value) => value >= minimum && value <= maximum, {
    message: 'outOfRange',
    params: { minimum, maximum },
  });
}

/** Returns the schema of an integer from `minimum` to `maximum`, inclusive. */
export function defineInteger(minimum, maximum) {
  return z.number().refine((value) => Number.isInteger(value) && value >= minimum && value <= maximum, {
    message: 'integerOutOfRange',
    params: { minimum, maximum },
  });
}

/** Reports a cross-field issue from a `superRefine` callback. `path` is dot-separated and `key` is a message key. */
export function addIssue(context, path, key, values = {}) {
  context.addIssue({ code: 'custom', path: path.split('.'), message: key, params: values });
}

/** Returns `{ inputs, issues }`. `inputs` is null unless `issues` is empty. */
export function parseInputs(schema, candidate) {
  const parsed = schema.safeParse(candidate);
  if (parsed.success) return { inputs: parsed.data, issues: [] };
  const issues = parsed.error.issues.map((issue) => ({
    path: issue.path.join('.'),
    key: issue.code === 'custom' ? issue.message : 'invalidValue',
    values: issue.params ?? {},
  }));
  return { inputs: null, issues };
}
