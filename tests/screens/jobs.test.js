// Two whole jobs, from Home to a price, as a user does them.
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createMemoryMediaFunctions } from '../../dev/standIns/memoryMediaFunctions';
import { addToBoq, readProjectOfTool } from '../support/projectSteps';
import { pressLabel, pressRadio, pressTestId, pressText, renderApp, typeInto } from '../support/renderApp';

const JOB_TIMEOUT_MS = 300000;

/** A virtualised list renders the rows beyond its first screen only after it has been measured. */
async function layOutOptionList() {
  await screen.findAllByRole('radio', { name: /กรุงเทพ/ });
  const list = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(list, 'contentSizeChange', 390, 6000);
}

async function addFootings() {
  await pressTestId('add-footings');
  await screen.findByTestId('tab-schedule');
}

describe('a 6 × 6 m carport in Chiang Mai', () => {
  test(
    'gets member sizes, footings and a price in at most 12 taps',
    async () => {
      const { database } = await renderApp({ language: 'th' });
      const press = jest.spyOn(fireEvent, 'press');

      await pressTestId('tool-simple');
      await pressText('สร้างโครงการ');
      await typeInto('กว้าง', '6');
      await typeInto('ยาว', '6');
      await pressTestId('field-province');
      await layOutOptionList();
      await pressRadio(/เชียงใหม่/);
      await pressTestId('calculate-template');
      expect(within(await screen.findByTestId('verdict')).getByText('ผ่าน')).toBeOnTheScreen();
      await addFootings();
      await addToBoq();

      const fieldTapCount = 2;
      expect(press.mock.calls.length + fieldTapCount).toBeLessThanOrEqual(12);
      expect(screen.getByTestId('boq-total-bar')).toHaveTextContent(/฿\s?[1-9]\d+,\d{3}/);
      const [structure, foundation] = [
        await readProjectOfTool(database, 'simple'),
        await readProjectOfTool(database, 'foundation'),
      ];
      expect([structure.inputs.province, foundation.result.pass]).toEqual(['chiang-mai', true]);
      expect(new Set((await database.boqItems.list()).map((item) => item.sourceProjectId))).toEqual(
        new Set([structure.id, foundation.id]),
      );
      press.mockRestore();
    },
    JOB_TIMEOUT_MS,
  );
});

describe('a 20 × 40 m warehouse in Chon Buri', () => {
  async function applyAutoSize() {
    await pressTestId('auto-size');
    await screen.findByText('Lightest design', {}, { timeout: JOB_TIMEOUT_MS });
    await pressTestId('apply-sections');
    await within(await screen.findByTestId('verdict')).findByText('Pass');
  }

  /** Ends on the estimate, above the foundation and the frame in the navigation stack. */
  async function priceWarehouse() {
    const app = await renderApp({ functionHandlers: createMemoryMediaFunctions(new Map()) });
    await pressTestId('tool-peb');
    await pressText('Create a project');
    await typeInto('Project name', 'Warehouse');
    await pressText('Create');
    await typeInto('Span', '20');
    await pressTestId('group-wind');
    await typeInto('Building length', '40');
    await pressTestId('field-province');
    await typeInto('Search', 'chon buri');
    await pressRadio(/Chon Buri/);
    await applyAutoSize();
    await addFootings();
    await addToBoq();
    return app;
  }

  async function exportCombinedReport({ printer }) {
    await pressTestId('boq-export');
    await pressText('PDF');
    fireEvent(await screen.findByTestId('include-linked'), 'valueChange', true);
    await waitFor(() => expect(screen.getByTestId('export-report')).toBeEnabled());
    await pressTestId('export-report');
    await screen.findByTestId('saved-report');
    return printer.printedHtml.at(-1);
  }

  async function readRoofingArea(database) {
    return (await database.boqItems.list()).find((item) => item.description === 'Metal sheet roofing').quantity;
  }

  test(
    'goes from an auto-sized frame through pile footings and a price to one report',
    async () => {
      const { database, services } = await priceWarehouse();
      const html = await exportCombinedReport(services);

      const { inputs, result } = await readProjectOfTool(database, 'foundation');
      expect([result.pass, ...new Set(inputs.footings.map((footing) => footing.type))]).toEqual([true, 'pile']);
      expect(html.match(/(?<=class="chapter">\d\s+)\w[^<]*/g)).toEqual([
        'Warehouse',
        'Warehouse · footings',
        expect.stringMatching(/estimate$/),
      ]);
      expect(html.match(/class="brand"|>Contents<|>Designed by</g)).toHaveLength(3);
    },
    JOB_TIMEOUT_MS,
  );

  test(
    'carries a new span to the footings and the price with no number retyped',
    async () => {
      const { database } = await priceWarehouse();
      const roofingArea = await readRoofingArea(database);
      await pressLabel('Back');
      await pressLabel('Back');
      await pressTestId('tab-inputs');
      await typeInto('Span', '24');
      await applyAutoSize();
      await pressLabel('Back');
      await pressTestId('tab-all');

      await waitFor(() => expect(screen.getAllByText('Out of date')).toHaveLength(2));
      await pressText(/^Warehouse.* estimate$/);
      await pressText('Refresh');
      await screen.findByText('Quantities are up to date. Your rates were kept.');

      expect(await readRoofingArea(database)).toBeCloseTo((roofingArea * 24) / 20, 1);
      expect(await readProjectOfTool(database, 'foundation')).toMatchObject({
        status: 'calculated',
        inputs: { spacingsX: [24] },
      });
    },
    JOB_TIMEOUT_MS,
  );
});
