import { REPORT_REASONS } from '@saoek/engine/chat.js';
import { z } from 'zod';
import { createRefusal } from '../common/callable.js';
import { getUserDocument } from '../common/documents.js';
import { createServerRecord, getNextUpdatedAt, readRecord } from '../common/serverRecord.js';

export const reportSchema = z.object({ requestId: z.uuid(), reason: z.enum(REPORT_REASONS) });

/**
 * Copies `getText(record)` of the model's output at `reference` to `replyReports`, and returns the record with its
 * `reportedAt`. A missing or deleted record is refused with `missingReason`.
 */
export function reportRecord({ firestore, getTime }, { uid, data }, { reference, getText, missingReason }) {
  return firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    if (!stored.exists || stored.get('deleted')) {
      throw createRefusal('not-found', missingReason, `Request ${data.requestId} has no record to report.`);
    }
    const reportedAt = getTime();
    const record = { ...readRecord(stored), reportedAt, updatedAt: getNextUpdatedAt(stored, reportedAt) };
    const report = getUserDocument(firestore, uid).collection('replyReports').doc(data.requestId);
    transaction.set(report, { reason: data.reason, text: getText(record), reportedAt });
    transaction.set(reference, createServerRecord(record));
    return record;
  });
}
