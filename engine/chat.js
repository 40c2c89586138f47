// The chat request, declared once for the app and the server. Its limits bound what the model provider receives.
import { z } from 'zod';
import { LANGUAGES } from './account.js';

export const MAXIMUM_QUESTION_LENGTH = 2000;
const MAXIMUM_CALCULATION_LENGTH = 40000;
export const REPORT_REASONS = ['incorrect', 'unsafe', 'offensive', 'other'];

const stepSchema = z.object({ id: z.string(), name: z.string(), equation: z.string(), clause: z.string().nullable() });

const checkSchema = z.object({
  title: z.string(),
  details: z.string(),
  ratio: z.string(),
  pass: z.boolean(),
  clause: z.string(),
  steps: z.array(stepSchema),
});

/** A result as text in the user's language. `checks` holds the governing check of each group, highest ratio first. */
const calculationSchema = z
  .object({
    projectId: z.uuid(),
    projectName: z.string().max(80),
    tool: z.string(),
    inputs: z.record(z.string(), z.unknown()),
    verdict: z.string(),
    canResize: z.boolean(),
    checks: z.array(checkSchema).min(1),
    notes: z.array(z.string()),
  })
  .refine((calculation) => JSON.stringify(calculation).length <= MAXIMUM_CALCULATION_LENGTH);

export const chatRequestSchema = z
  .object({
    threadId: z.uuid(),
    language: z.enum(LANGUAGES),
    intent: z.enum(['ask', 'explain']).default('ask'),
    question: z.string().trim().min(1).max(MAXIMUM_QUESTION_LENGTH),
    calculation: calculationSchema.nullable().default(null),
  })
  .refine((request) => request.intent === 'ask' || request.calculation !== null, { path: ['calculation'] });
