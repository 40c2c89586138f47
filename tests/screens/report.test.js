import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryMediaFunctions } from '../../dev/standIns/memoryMediaFunctions';
import { createLinkedFoundation } from '../../features/foundation/services/loadLink';
import { ServiceError } from '../../services/serviceError';
import { openProject, pressLabel, pressTestId, pressText, typeInto } from '../support/renderApp';

const CALCULATED_BEAM = { tool: 'cellular', status: 'calculated' };

async function openReport(project, options) {
  const storedMedia = new Map();
  const functionHandlers = createMemoryMediaFunctions(storedMedia);
  const app = await openProject({ ...CALCULATED_BEAM, ...project }, { functionHandlers, ...options });
  await pressTestId('open-report');
  await screen.findByTestId('html-view');
  return { ...app, storedMedia, functionHandlers };
}

async function exportReport() {
  await pressTestId('export-report');
  await screen.findByTestId('saved-report');
}

async function readPreviewHtml() {
  return (await screen.findByTestId('html-view')).props.html;
}

async function openSavedReports() {
  await pressLabel('Project actions');
  await pressText('Saved reports');
}

describe('a project without current results', () => {
  test('acceptance check 3: changing the span makes the project stale and disables Export', async () => {
    const { database, projectId } = await openProject({ tool: 'truss', status: 'calculated' });
    expect(screen.getByTestId('open-report')).toBeEnabled();
    await pressTestId('tab-inputs');
    await typeInto('Span', '14');
    await pressTestId('tab-results');

    expect(await screen.findByText('Results are out of date')).toBeOnTheScreen();
    expect((await database.projects.get(projectId)).status).toBe('stale');
    expect(screen.getByTestId('open-report')).toBeDisabled();
    await openSavedReports();
    expect(await screen.findByTestId('export-report')).toBeDisabled();
  });

  test('a project that was never run cannot be shared', async () => {
    await openProject({ tool: 'truss' });
    await openSavedReports();
    await pressTestId('tab-preview');
    expect(screen.getByText('Results are out of date')).toBeOnTheScreen();
    expect(screen.getByTestId('share-report')).toBeDisabled();
  });
});

describe('the options', () => {
  test('the site and owner are saved, and leave the project calculated', async () => {
    const { database, projectId } = await openReport();
    await pressTestId('tab-options');
    await typeInto('Site', 'Bo Win');
    await typeInto('Owner', 'Test owner');
    await waitFor(async () =>
      expect(await database.projects.get(projectId)).toMatchObject({
        site: 'Bo Win',
        owner: 'Test owner',
        status: 'calculated',
      }),
    );
  });

  test('the preview shows the site that was typed', async () => {
    await openReport();
    await pressTestId('tab-options');
    await typeInto('Site', 'Bo Win');
    await pressTestId('tab-preview');
    await waitFor(async () => expect((await readPreviewHtml()).includes('Bo Win')).toBe(true));
  });

  test('an English app can export in Thai', async () => {
    const { services } = await openReport();
    await pressTestId('tab-options');
    await pressTestId('report-language');
    await pressText('Thai');
    await exportReport();
    expect(services.printer.printedHtml[0].includes('รายการคำนวณโครงสร้าง')).toBe(true);
  });
});

describe('exporting', () => {
  test('shares the PDF under a valid file name', async () => {
    const { services } = await openReport({ name: 'A/B: "ทดสอบ"' });
    await pressTestId('share-report');
    await screen.findByTestId('saved-report');
    expect(services.sharing.sharedFiles).toMatchObject([{ fileName: 'A B ทดสอบ.pdf', mime: 'application/pdf' }]);
  });

  test('exporting and then sharing one document saves it once', async () => {
    const { services, database } = await openReport();
    await exportReport();
    await pressTestId('share-report');
    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    expect(await database.reports.list()).toHaveLength(1);
  });

  test('a failed print is reported as a defect', async () => {
    const { services } = await openReport();
    const reportError = jest.spyOn(services.crashReports, 'reportError').mockImplementation(() => {});
    const error = new Error('Printing failed.');
    jest.spyOn(services.printer, 'createPdf').mockRejectedValueOnce(error);

    await pressTestId('export-report');

    await screen.findByText('Try again');
    expect(reportError).toHaveBeenCalledWith(error);
  });

  test('a failed print can be retried', async () => {
    const { services } = await openReport();
    jest.spyOn(services.printer, 'createPdf').mockRejectedValueOnce(new Error('Printing failed.'));
    await pressTestId('export-report');
    await pressText('Try again');
    expect(await screen.findByTestId('saved-report')).toBeOnTheScreen();
  });

  test('a report that was exported offline is uploaded after reconnecting', async () => {
    const { services, storedMedia } = await openReport({}, { isOnline: false });
    await exportReport();
    expect(screen.getByText(/waiting to upload/)).toBeOnTheScreen();
    await act(async () => services.connection.set(true));
    expect(await screen.findByText(/backed up/)).toBeOnTheScreen();
    expect(storedMedia.size).toBe(1);
  });

  test.each(['refused', 'timeout'])(
    'an upload that ends as %s shows a retry and leaves the project unchanged',
    async (reason) => {
      const { database, projectId, functionHandlers } = await openReport();
      const { syncedUpdatedAt: _syncedUpdatedAt, ...project } = await database.projects.get(projectId);
      const upload = jest.spyOn(functionHandlers, 'uploadMedia').mockRejectedValue(new ServiceError(reason));
      await exportReport();
      await screen.findByText(/could not be backed up/);
      upload.mockRestore();
      await pressText('Try again');

      expect(await screen.findByText(/· backed up/)).toBeOnTheScreen();
      expect(await database.projects.get(projectId)).toMatchObject(project);
    },
  );
});

describe('a saved report', () => {
  async function saveReport() {
    const app = await openReport();
    await exportReport();
    await screen.findByText(/backed up/);
    return app;
  }

  test('is downloaded when it is no longer on the phone', async () => {
    const { services } = await saveReport();
    await services.files.cache.removeDirectory('accounts');
    await pressTestId('saved-report');
    await pressText('Open');
    await waitFor(() => expect(services.printer.openedFiles).toHaveLength(2));
    const [exported, opened] = services.printer.openedFiles;
    expect([...opened.bytes]).toEqual([...exported.bytes]);
  });

  test('is deleted from the list and the server', async () => {
    const { storedMedia } = await saveReport();
    await pressTestId('saved-report');
    await pressText('Delete');
    await pressText('Delete');
    expect(await screen.findByText('No saved reports yet')).toBeOnTheScreen();
    await waitFor(() => expect(storedMedia.size).toBe(0));
  });

  test('is removed from the server with its project', async () => {
    const { storedMedia } = await saveReport();
    await pressLabel('Back');
    await pressLabel('Project actions');
    await pressText('Delete');
    await pressText('Delete');
    await waitFor(() => expect(storedMedia.size).toBe(0));
  });
});

describe('a combined report', () => {
  async function openCombinedReport({ foundationStatus }) {
    const app = await openProject({ tool: 'peb', name: 'Frame', status: 'calculated' });
    const { database, projectId } = app;
    const foundationId = await createLinkedFoundation(database, await database.projects.get(projectId), ' footings');
    await database.projects.update(foundationId, { status: foundationStatus });
    await pressTestId('open-report');
    fireEvent(await screen.findByTestId('include-linked'), 'valueChange', true);
    return app;
  }

  test('has a chapter for each project under one cover, contents and signature block', async () => {
    const { services } = await openCombinedReport({ foundationStatus: 'calculated' });
    await exportReport();
    const [html] = services.printer.printedHtml;
    expect(html.match(/(?<=class="chapter">\d\s+)\w[^<]*/g)).toEqual(['Frame', 'Frame footings']);
    expect(html.match(/class="brand"|>Contents<|>Designed by</g)).toEqual([
      'class="brand"',
      '>Contents<',
      '>Designed by<',
    ]);
  });

  test('is blocked by a stale member, which is named', async () => {
    await openCombinedReport({ foundationStatus: 'stale' });
    expect(screen.getByText('Open Frame footings')).toBeOnTheScreen();
    expect(screen.getByTestId('export-report')).toBeDisabled();
  });
});
