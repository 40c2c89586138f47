// Turns the net quantities of a result into the lines of a bill, with the allowances of the 2569 estimating rules.
import { formatSectionName, getSection, STOCK_LENGTH } from '../sections/library.js';
import { countIntervals, sumBy } from '../utils/numbers.js';
import { FOUNDATION_RULES, listTieWireLines } from './foundationLines.js';
import { addWaste, createLine } from './lines.js';
import { selectSteelPrice } from './priceList.js';

// Every roof of the calculators is a gable or a shed. A hip roof would take 5 %.
const STEEL_WASTE_PERCENT = 3;
const ROOFING_WASTE_PERCENT = 3;
const CONNECTION_PERCENT = 10;

function createSectionLine(row, tool) {
  const { groupId, sectionId, length } = row;
  const section = getSection(sectionId);
  const stockCount = countIntervals(length * (1 + STEEL_WASTE_PERCENT / 100), STOCK_LENGTH);
  return createLine(row, {
    category: 'steel',
    name: { key: 'section', values: { section: formatSectionName(sectionId), groupId } },
    priceId: selectSteelPrice({ tool, groupId, sectionFamily: section.family }),
    quantity: stockCount * STOCK_LENGTH * section.mass,
    allowance: { key: 'stockLengths', values: { percent: STEEL_WASTE_PERCENT, stockCount, stockLength: STOCK_LENGTH } },
  });
}

function createPlateLine(row) {
  const { groupId, label } = row;
  return createLine(row, {
    category: 'steel',
    name: label ? { key: 'section', values: { section: label, groupId } } : { key: 'plates', values: { groupId } },
    priceId: 'fabricatedSteel',
    ...addWaste(row, STEEL_WASTE_PERCENT),
  });
}

// Each rule takes a row of `result.quantities` and the tool, and returns one line or several.
const RULES = {
  ...FOUNDATION_RULES,
  steel: (row, tool) => (row.sectionId ? createSectionLine(row, tool) : createPlateLine(row)),
  plate: createPlateLine,
  sagRods: (row) => createLine(row, { category: 'steel', ...addWaste(row, STEEL_WASTE_PERCENT) }),
  paint: (row) => createLine(row, { category: 'paint', priceId: 'paint' }),
  roofing: (row) =>
    createLine(row, {
      category: 'roofing',
      name: { key: row.variant },
      priceId: row.variant,
      ...addWaste(row, ROOFING_WASTE_PERCENT),
    }),
};

function createUnknownLine(row) {
  return createLine(row, { category: 'other', name: { key: 'unknown', values: { kind: row.kind } } });
}

/** The calculators design no connections, so plates, welds and bolts are a percentage of the main steel. */
function listConnectionLines(rows, tool) {
  const mainSteel = rows.filter(
    ({ kind, groupId }) => ['steel', 'plate'].includes(kind) && !groupId?.startsWith('purlin'),
  );
  if (mainSteel.length === 0) return [];
  const steelMass = sumBy(mainSteel, (row) => row.quantity);
  return [
    createLine(
      { id: 'connections', kind: 'connections', quantity: steelMass, unit: 'kg' },
      {
        category: 'steel',
        priceId: selectSteelPrice({ tool }),
        quantity: (steelMass * CONNECTION_PERCENT) / 100,
        allowance: { key: 'connections', values: { percent: CONNECTION_PERCENT } },
      },
    ),
  ];
}

/** Lists the lines for the `quantities` of a result of `tool`. lines.js describes a line. */
export function listTakeOffLines(tool, quantities) {
  const rows = quantities.filter((row) => row.quantity > 0);
  return [
    ...rows.flatMap((row) => (RULES[row.kind] ?? createUnknownLine)(row, tool)),
    ...listConnectionLines(rows, tool),
    ...listTieWireLines(rows),
  ];
}
