import { PDF_MIME } from '@saoek/engine/media.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { createFileName } from '../../../utils/fileName';
import { buildReport, getReportName } from '../services/buildReport';
import { loadLinkedChapters, selectChapters } from '../services/reportChapters';

// A report takes megabytes, so none stays in the cache after its screen closes.
const UNCACHED_QUERY_OPTIONS = { gcTime: 0, structuralSharing: false };

/** Queries the chapters of a project and its linked projects. The key makes every project change reload them. */
export function useLinkedChapters(projectId) {
  const database = useDatabase();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['projects', 'list', 'linkedChapters', projectId],
    queryFn: () => loadLinkedChapters(database, projectId),
  });
}

/** Queries the `html` and `pageCount` of a report. */
export function useReportPreview(projectId, chapters, { language, detail }) {
  const { files } = useServices();
  const { i18n } = useTranslation();
  const versions = chapters.map(({ project }) => [project.id, project.updatedAt]);
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    staleTime: Infinity,
    queryKey: ['reportPreview', versions, language, detail],
    queryFn: () => buildReport({ files, i18n }, { projectId, chapters, language, detail }),
  });
}

/** Returns the function that hands `{ fileName, bytes }` to the system. `destination` is `open` or `share`. */
export function usePdfDelivery() {
  const { printer, sharing } = useServices();
  return (destination, file) =>
    destination === 'share' ? sharing.shareFile({ ...file, mime: PDF_MIME }) : printer.openPdf(file);
}

/** Returns the mutation that prints the report, adds it to the project and delivers it to its variable, a destination. */
export function useReportExport(projectId, options) {
  const { files, printer } = useServices();
  const { database, reportArchive } = useSession();
  const { i18n } = useTranslation();
  const deliverPdf = usePdfDelivery();
  const lastExport = useRef(null);
  const { language, detail } = options;

  async function exportReport(destination) {
    // A sync can have changed a project since the preview was built.
    const chapters = selectChapters(await loadLinkedChapters(database, projectId), projectId, options);
    const { html } = await buildReport({ files, i18n }, { projectId, chapters, language, detail });
    const fileName = createFileName(getReportName(chapters), 'pdf');
    if (lastExport.current?.html !== html) lastExport.current = { html, bytes: await printer.createPdf(html) };

    // Exporting and then sharing one document lists it once.
    const current = lastExport.current;
    const isArchived = current.reportId && (await database.reports.get(current.reportId));
    if (!isArchived)
      current.reportId = await reportArchive.add(current.bytes, { projectId, fileName, language, detail });
    await deliverPdf(destination, { fileName, bytes: current.bytes });
  }

  return useMutation({ mutationFn: exportReport });
}
