import { createFooting } from '@saoek/engine/calculators/foundation/inputs.js';
import { closeSheet, readText, scrollBy, tapTestId, tapText } from '../actions.mjs';

const NAMES = { en: 'Warehouse footings', th: 'ฐานรากโกดัง' };
const SOURCE_NAMES = { en: 'Warehouse', th: 'โกดัง' };

function createGrid(countX, countY, getOverrides) {
  return Array.from({ length: countX * countY }, (_, index) => {
    const point = { xIndex: index % countX, yIndex: Math.floor(index / countX) };
    return { ...createFooting(point), ...getOverrides(point) };
  });
}

const createLoads = (axial) => ({ dead: { axial }, live: { axial: axial / 2 }, wind: { axial: -40, shearX: 8 } });

// Spread footings along two walls, and two pile caps between them.
const MIXED = {
  spacingsX: [5, 5, 4],
  spacingsY: [4.5, 4.5],
  hasSoilReport: true,
  soilCapacity: 100,
  footings: createGrid(4, 3, ({ yIndex }) =>
    yIndex === 1
      ? { type: 'pile', columnSizeX: 350, columnSizeY: 350, loads: createLoads(550) }
      : { loads: createLoads(110) },
  ).filter(({ xIndex, yIndex }) => yIndex !== 1 || [1, 2].includes(xIndex)),
};

const HUNDRED = {
  ...MIXED,
  spacingsX: Array(9).fill(5),
  spacingsY: Array(9).fill(4),
  footings: createGrid(10, 10, ({ xIndex }) => ({ loads: createLoads(100 + 150 * (xIndex % 3)) })),
};

function defineScene(name, project, run, source) {
  return {
    name,
    setup: (language) => ({
      projects: [
        ...(source ? [{ ...source, name: SOURCE_NAMES[language] }] : []),
        ...(project ? [{ tool: 'foundation', name: NAMES[language], ...project }] : []),
      ],
    }),
    async run(context) {
      await tapText(context.page, (project ? NAMES : SOURCE_NAMES)[context.language]);
      await run(context);
    },
  };
}

async function captureEditing({ page, capture, language }) {
  await capture('empty');
  await tapTestId(page, 'import-loads');
  await capture('import-empty');
  await closeSheet(page, language);
  await tapText(page, readText(language, 'foundation:placeAll'));
  await tapTestId(page, 'group-grid');
  await tapTestId(page, 'group-soil');
  await capture('site');
  await tapTestId(page, 'select-all');
  await tapTestId(page, 'group-windLoad');
  await capture('loads');
  await tapTestId(page, 'group-locks');
  await scrollBy(page, 300);
  await capture('locks');
}

async function captureDesign({ page, capture, language }) {
  await capture('results');
  await tapTestId(page, 'group-result-F2');
  await capture('steps');
  await closeSheet(page, language);
  await tapTestId(page, 'tab-inputs');
  await tapTestId(page, 'point-list');
  await page.getByRole('checkbox', { name: /^B-2/ }).click();
  await capture('list');
  await closeSheet(page, language);
  await capture('plan');
  await captureSchedule({ page, capture });
  await scrollBy(page, 750);
  await capture('schedule-piles');
  await tapTestId(page, 'tab-quantities');
  await capture('quantities');
}

async function captureSchedule({ page, capture }) {
  await tapTestId(page, 'tab-schedule');
  await capture('schedule');
}

async function captureHundred({ page, capture, language }) {
  await tapTestId(page, 'tab-inputs');
  await capture('plan');
  await page.getByLabel(readText(language, 'common:zoomIn')).click({ clickCount: 2 });
  await capture('zoomed');
}

async function captureOverlap({ page, capture }) {
  await capture('results');
  await tapTestId(page, 'tab-inputs');
  await capture('plan');
}

async function captureImport({ page, capture, language }) {
  await tapTestId(page, 'import-loads');
  await capture('sources');
  await tapText(page, SOURCE_NAMES[language]);
  await capture('columns');
  await tapTestId(page, 'confirm-import');
  await tapText(page, readText(language, 'foundation:link.open'));
  await tapTestId(page, 'tab-inputs');
  await page.getByTestId('field-span').fill('14');
  await page.getByLabel(readText(language, 'common:back'), { exact: true }).last().click();
  await capture('stale');
}

async function captureAddFootings({ page, capture }) {
  await page.getByTestId('add-footings').scrollIntoViewIfNeeded();
  await capture('source');
  await tapTestId(page, 'add-footings');
  await page.getByTestId('tab-schedule').waitFor();
  await capture('results');
  await tapTestId(page, 'tab-inputs');
  await capture('plan');
  await captureSchedule({ page, capture });
}

export const scenes = [
  defineScene('foundation-edit', { inputs: { footings: [] } }, captureEditing),
  defineScene('foundation-mixed', { inputs: MIXED, status: 'calculated' }, captureDesign),
  defineScene('foundation-100', { inputs: HUNDRED, status: 'calculated' }, captureHundred),
  defineScene('foundation-overlap', { inputs: { spacingsX: [1.2, 4] }, status: 'calculated' }, captureOverlap),
  defineScene('foundation-import', {}, captureImport, { tool: 'truss', status: 'calculated' }),
  defineScene('foundation-peb', null, captureAddFootings, {
    tool: 'peb',
    status: 'calculated',
    inputs: { span: 20, buildingLength: 40 },
  }),
];
