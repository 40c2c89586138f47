import { formatMediaUrl, PDF_MIME } from '@saoek/engine/media.js';
import { createStore } from 'zustand/vanilla';
import { getAccountDirectory } from './mediaStore';
import { ServiceError } from './serviceError';

/**
 * Keeps the exported reports of the account `uid`. A PDF stays in `files.documents` until `sync` has uploaded it and set
 * the record's `fileUrl`. `uploadFailures` is a zustand store that maps a report's id to the reason of its last failure.
 */
export function createReportArchive({ files, createId }, { uid, database, mediaStore }) {
  const uploadFailures = createStore(() => ({}));
  const getPath = (report) => `${getAccountDirectory(uid)}/reports/${report.fileId}`;

  async function remove(report) {
    await mediaStore.removeLater(formatMediaUrl(report.fileId));
    await database.reports.remove(report.id);
    await files.documents.remove(getPath(report));
  }

  async function upload(report) {
    const bytes = await files.documents.read(getPath(report));
    const fileUrl = await mediaStore.put('report', bytes, PDF_MIME, { id: report.fileId, projectId: report.projectId });
    if (await database.reports.get(report.id)) await database.reports.update(report.id, { fileUrl });
    await files.documents.remove(getPath(report));
  }

  /** A project that is merely absent may not have been pulled yet, so only a tombstone counts. */
  async function isProjectDeleted(projectId) {
    return Boolean((await database.syncStore.readRow({ name: 'projects' }, projectId))?.deleted);
  }

  async function uploadPending(reports) {
    const errors = [];
    for (const report of reports) {
      // Reading the record again rejects after sign-out, so no file is sent with the next account's token.
      const isPending = (await database.reports.get(report.id)) && (await files.documents.exists(getPath(report)));
      if (!isPending) continue;
      uploadFailures.setState({ [report.id]: null });
      await upload(report).catch((error) => {
        uploadFailures.setState({ [report.id]: error.reason ?? 'unknown' });
        errors.push(error);
      });
    }
    if (errors.length > 0) throw errors[0];
  }

  return {
    uploadFailures,
    remove,

    /** `fields` are the record's `projectId`, `fileName`, `language` and `detail`. Returns its id. */
    async add(bytes, fields) {
      const report = { ...fields, fileId: createId(), size: bytes.length, createdAt: Date.now() };
      await files.documents.write(getPath(report), bytes);
      return database.reports.create(report);
    },

    /** Returns the PDF. Rejects with `notUploaded` while it is only on the phone that exported it. */
    async read(report) {
      if (await files.documents.exists(getPath(report))) return files.documents.read(getPath(report));
      const { fileUrl } = await database.reports.get(report.id);
      if (!fileUrl) throw new ServiceError('notUploaded');
      return mediaStore.get(fileUrl);
    },

    /** Removes the reports of deleted projects, sends the queued removals, and uploads what is only on this phone. */
    async sync() {
      for (const report of await database.reports.list()) {
        if (await isProjectDeleted(report.projectId)) await remove(report);
      }
      await mediaStore.flushRemovals();
      await uploadPending((await database.reports.list()).filter((report) => !report.fileUrl));
    },
  };
}
