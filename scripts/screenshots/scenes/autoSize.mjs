import { readText, tapTestId } from '../actions.mjs';
import { defineProjectScene } from '../calculatorScenes.mjs';

const NAMES = { en: 'Warehouse', th: 'โกดัง' };

function defineScene(name, project, run) {
  return defineProjectScene(`auto-size-${name}`, NAMES, project, run);
}

async function captureOutcome({ page, capture, language }, headingKey = 'lightestDesign') {
  await tapTestId(page, 'auto-size');
  await page.getByText(readText(language, `autoSize:${headingKey}`), { exact: true }).waitFor();
  await capture('outcome');
}

export const scenes = [
  defineScene('truss', { tool: 'truss' }, async (context) => {
    const { page, capture } = context;
    await captureOutcome(context);
    await tapTestId(page, 'tab-limits');
    await capture('limits');
    await tapTestId(page, 'tab-types');
    await page.getByTestId('truss-type').first().waitFor();
    await capture('types');
  }),
  defineScene('peb', { tool: 'peb' }, captureOutcome),
  defineScene('impossible', { tool: 'truss', inputs: { span: 3, eaveHeight: 12 } }, (context) =>
    captureOutcome(context, 'closestDesign'),
  ),
  defineScene('fix', { tool: 'truss', status: 'calculated', inputs: { span: 14 } }, async ({ page, capture }) => {
    await page.getByTestId('apply-fix').waitFor();
    await capture('offer');
    await tapTestId(page, 'apply-fix');
    await capture('applied');
  }),
];
