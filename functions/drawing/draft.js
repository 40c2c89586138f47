import { CATEGORIES } from '@saoek/engine/boq/items.js';
import { roundToHundredths } from '@saoek/engine/boq/money.js';
import { DRAFT_UNITS, draftItemSchema, MAXIMUM_DRAFT_ITEM_COUNT } from '@saoek/engine/drawing.js';
import { z } from 'zod';
import { InvalidReplyError } from '../ai/invalidReplyError.js';
import { createRefusal } from '../common/callable.js';

// Not every provider accepts length limits in a response format, so `draftSchema` checks them afterwards.
export const modelDraftSchema = z.object({
  isReadable: z.boolean(),
  summary: z.string(),
  items: z.array(
    z.object({
      category: z.enum(CATEGORIES),
      description: z.string(),
      sheet: z.string(),
      assumption: z.string(),
      unit: z.enum(DRAFT_UNITS),
      quantity: z.number(),
    }),
  ),
});

const draftSchema = z.object({
  summary: z.string().trim().min(1).max(2000),
  items: z.array(draftItemSchema).max(MAXIMUM_DRAFT_ITEM_COUNT),
});

/** Converts the model's `output` to `{ summary, items }`. Throws for an unreadable drawing or an invalid item. */
export function resolveDraft(output) {
  if (!output.isReadable || output.items.length === 0) {
    throw createRefusal('failed-precondition', 'drawingUnreadable', 'The model found no quantities in the drawing.');
  }
  const { data: draft, success } = draftSchema.safeParse(output);
  if (!success) throw new InvalidReplyError('invalidDraft');
  return { ...draft, items: draft.items.map((item) => ({ ...item, quantity: roundToHundredths(item.quantity) })) };
}
