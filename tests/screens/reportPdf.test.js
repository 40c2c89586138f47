// These tests print the app's own HTML to real PDFs in Chromium, and read them back with Poppler.
import { CALCULATOR_TOOLS } from '@saoek/engine';
import { LANGUAGES } from '@saoek/engine/account.js';
import { waitFor } from '@testing-library/react-native';
import { seedProjects } from '../../dev/seedProjects';
import { createEstimate } from '../../features/boq/services/createEstimate';
import { addSources, loadSources } from '../../features/boq/services/sourceRepository';
import { createLinkedFoundation } from '../../features/foundation/services/loadLink';
import { buildReport } from '../../features/report/services/buildReport';
import { loadLinkedChapters } from '../../features/report/services/reportChapters';
import { openDatabase } from '../../services/database/openDatabase';
import { createI18n } from '../../services/i18n';
import { createTestServices, openProject, pressTestId } from '../support/renderApp';
import { printPdfs, readFontBase64 } from '../support/reportPdf';

jest.mock('../../constants/fonts', () => ({ FONT_ASSETS: require('../support/reportPdf').FONT_ASSETS }));

const DISCLAIMER = 'A licensed engineer must review and certify them before construction';
const TYPED_NAME = '<script> A/B: "x" & y';

async function addFootingsAndEstimate(database, t, projectId) {
  const foundationId = await createLinkedFoundation(database, await database.projects.get(projectId), ' footings');
  const sources = await loadSources(database, [projectId, foundationId]);
  await addSources(database, t, await createEstimate(database, 'Warehouse estimate'), sources);
}

async function buildProjectReport({ language = 'en', detail = 'full', site = '', isWholeJob = false, ...project }) {
  const database = await openDatabase(createTestServices(), 'report.db');
  const [projectId] = await seedProjects(database, [{ name: 'Warehouse', status: 'calculated', ...project }]);
  await database.projects.update(projectId, { site, owner: site });
  const i18n = createI18n('en');
  if (isWholeJob) await addFootingsAndEstimate(database, i18n.getFixedT(language, 'boq'), projectId);
  const chapters = await loadLinkedChapters(database, projectId);
  const missingKeys = [];
  i18n.options.saveMissing = true;
  i18n.options.missingKeyHandler = (_languages, _namespace, key, fallback) => fallback === key && missingKeys.push(key);
  const services = { files: { readAssetBase64: readFontBase64 }, i18n };
  return { missingKeys, ...(await buildReport(services, { projectId, chapters, language, detail })) };
}

test('acceptance check 11: the PDF holds the diagrams, the check table, the signature block and the disclaimer', async () => {
  const services = createTestServices();
  services.files.readAssetBase64 = readFontBase64;
  await openProject({ tool: 'truss', status: 'calculated' }, { services });
  await pressTestId('open-report');
  await pressTestId('export-report');
  await waitFor(() => expect(services.printer.openedFiles).toHaveLength(1));
  const text = printPdfs(services.printer.printedHtml)[0].pageTexts.join('');

  // The span is a label inside the vector drawings.
  expect(text).toMatch(/Axial force[^]*12\.00 m[^]*Shear \(SFD\)[^]*Moment \(BMD\)/);
  expect(text).toMatch(/T\d+ +Compression +AISC E3 .* kN +0\.\d\d +Pass/);
  expect(text).toMatch(/Designed by[^]*Signature[^]*Name[^]*Licence no\.[^]*Date/);
  expect(text).toContain(DISCLAIMER);
});

describe('printed reports', () => {
  const PROJECTS = {
    ...Object.fromEntries(
      CALCULATOR_TOOLS.flatMap((tool) => LANGUAGES.map((language) => [`${tool}, ${language}`, { tool, language }])),
    ),
    'combined job, en': { tool: 'peb', detail: 'summary', isWholeJob: true },
    'combined job, th': { tool: 'peb', detail: 'summary', isWholeJob: true, language: 'th' },
    'failing 80 m truss': {
      tool: 'truss',
      name: TYPED_NAME,
      inputs: { span: 80, panelCount: 40, pitch: 8, heelDepth: 2.5, buildingLength: 120 },
    },
    'summary with the longest texts': { tool: 'truss', detail: 'summary', name: 'W'.repeat(80), site: 'ฒ'.repeat(200) },
  };
  const reports = {};

  beforeAll(async () => {
    for (const [name, project] of Object.entries(PROJECTS)) reports[name] = await buildProjectReport(project);
    const pdfs = printPdfs(Object.values(reports).map((report) => report.html));
    Object.values(reports).forEach((report, index) => Object.assign(report, pdfs[index]));
  }, 300000);

  describe.each(Object.keys(PROJECTS))('%s', (name) => {
    test('has as many pages as it counts', () => {
      expect(reports[name].pageTexts).toHaveLength(reports[name].pageCount);
    });

    test('overflows no page', () => {
      expect(reports[name].overflowingPages).toEqual([]);
    });

    test('has no untranslated key or missing value', () => {
      expect(reports[name].missingKeys).toEqual([]);
      expect(reports[name].pageTexts.join('')).not.toMatch(/undefined|NaN|\[object|{{/);
    });
  });

  test('every page has the name as typed, its number and the disclaimer', () => {
    const { pageTexts } = reports['failing 80 m truss'];
    pageTexts.forEach((text, index) => {
      expect(text).toContain(TYPED_NAME);
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
      expect(text).toContain(DISCLAIMER);
    });
  });

  test('a failing design says so on its cover', () => {
    expect(reports['failing 80 m truss'].pageTexts[0]).toMatch(/FAIL[^]*Do not build/);
  });

  test('the cover of a combined job names the frame, the footings and the estimate', () => {
    expect(reports['combined job, en'].pageTexts[0]).toMatch(
      /Warehouse: [^]*Warehouse footings: [^]*Warehouse estimate: /,
    );
  });

  test('a summary has the governing checks and no calculation steps', () => {
    const text = reports['summary with the longest texts'].pageTexts.join('');
    expect(text).toContain('Governing checks');
    expect(text).not.toContain('Calculation steps');
  });

  test("a Thai report embeds the app's fonts", () => {
    expect(reports['truss, th'].fontList).toMatch(/Inter-Regular .* yes/);
    expect(reports['truss, th'].fontList).toMatch(/NotoSansThai-Regular .* yes/);
  });
});
