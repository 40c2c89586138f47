import { findClause } from '@saoek/engine';
import { z } from 'zod';
import { InvalidReplyError } from '../ai/invalidReplyError.js';
import { findUnverifiedValues } from './unverifiedValues.js';

export const modelAnswerSchema = z.object({
  blocks: z.array(
    z.object({
      type: z.enum(['heading', 'paragraph', 'bullet', 'step']),
      text: z.string(),
      stepId: z.string().nullable(),
    }),
  ),
  citations: z.array(z.string()),
  proposesResize: z.boolean(),
});

/** A step block takes its name, equation and clause from the engine's step, never from the model. */
function resolveBlock({ type, text, stepId }, steps) {
  if (type !== 'step') return { type, text };
  const step = steps.find(({ id }) => id === stepId);
  if (!step) throw new InvalidReplyError('unknownStep');
  return { type, text, name: step.name, equation: step.equation, clause: step.clause };
}

/** Drops unknown ids, and replaces an equation id with its clause, because the registry lists no equations. */
function resolveCitations(ids) {
  return [...new Set(ids.map((id) => findClause(id.trim())?.id).filter(Boolean))];
}

/** Converts the model's `output` to `{ content, citations }`, or throws if it does not answer `request`. */
export function resolveAnswer(output, { intent, calculation }) {
  const steps = calculation?.checks.flatMap((check) => check.steps) ?? [];
  const blocks = output.blocks.filter(({ text }) => text.trim() !== '').map((block) => resolveBlock(block, steps));
  if (blocks.length === 0) throw new InvalidReplyError('empty');

  const stepBlocks = blocks.filter(({ type }) => type === 'step');
  if (intent === 'explain' && steps.length > 0 && stepBlocks.length === 0) throw new InvalidReplyError('noSteps');

  return {
    content: {
      blocks,
      projectName: calculation?.projectName ?? null,
      hasProposal: output.proposesResize && calculation?.canResize === true,
      unverifiedValues: findUnverifiedValues(blocks.map(({ text }) => text).join('\n'), calculation),
    },
    citations: resolveCitations([...output.citations, ...stepBlocks.map(({ clause }) => clause ?? '')]),
  };
}
