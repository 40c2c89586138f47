import { CONCRETE_GRADES } from '../calculators/foundation/materials.js';
import { sumBy } from '../utils/numbers.js';
import { addWaste, createLine } from './lines.js';
import { PILE_RATES, selectRebarPrice } from './priceList.js';

const EXCAVATION_PERCENT = 30;
const SAND_PERCENT = 25;
const TIE_WIRE_KG_PER_TONNE = 30;

// In m. A pit deeper than the limit takes a working space on each side in place of the percentage.
const SHALLOW_PIT_DEPTH = 2;
const WORKING_SPACE = 0.5;

// The largest diameter in mm for each allowance, which covers laps and offcuts.
const REBAR_ALLOWANCES = [
  { diameter: 6, percent: 5 },
  { diameter: 10, percent: 7 },
  { diameter: 12, percent: 9 },
  { diameter: 16, percent: 11 },
  { diameter: 20, percent: 13 },
  { diameter: Infinity, percent: 15 },
];

function getPitVolume({ sizeX, sizeY, depth, count }) {
  if (depth <= SHALLOW_PIT_DEPTH) return count * sizeX * sizeY * depth * (1 + EXCAVATION_PERCENT / 100);
  return count * (sizeX + 2 * WORKING_SPACE) * (sizeY + 2 * WORKING_SPACE) * depth;
}

/** The circular gives a tier by volume or by depth. Where the two differ, this takes the higher rate. */
function selectExcavationPrice(volume, depth) {
  if (volume < 25 || depth > 1.5) return 'excavationDeep';
  return volume <= 100 || depth > 1 ? 'excavationMedium' : 'excavationShallow';
}

function createExcavationLine(row) {
  const quantity = sumBy(row.pits, getPitVolume);
  const depth = Math.max(...row.pits.map((pit) => pit.depth));
  return createLine(row, {
    category: 'earthwork',
    priceId: selectExcavationPrice(quantity, depth),
    quantity,
    allowance:
      depth > SHALLOW_PIT_DEPTH
        ? { key: 'workingSpace', values: { width: WORKING_SPACE, depth: SHALLOW_PIT_DEPTH } }
        : { key: 'waste', values: { percent: EXCAVATION_PERCENT } },
  });
}

/** The supply of piles has no sourced price. Labour is priced only for the listed types and sizes. */
function listPileLines(row) {
  const { variant: pileType, size, length } = row;
  const isListed = PILE_RATES[size]?.cutting[pileType] !== undefined;
  const category = 'foundation';
  return [
    createLine(row, { category, name: { key: 'pile', values: { pileType, size, length } } }),
    // A bored pile is cast in its hole, so its supply includes its installation.
    ...(pileType === 'bored'
      ? []
      : [
          createLine(row, {
            key: 'pileDriving',
            category,
            name: { key: 'pileDriving', values: { size, length } },
            priceId: isListed && length <= PILE_RATES[size].length ? `pileDriving${size}` : null,
          }),
        ]),
    createLine(row, {
      key: 'pileCutting',
      category,
      name: { key: 'pileCutting', values: { size, pileType } },
      priceId: isListed ? `pileCutting${size}${pileType}` : null,
    }),
  ];
}

function createConcreteLine(row) {
  const priceId = `concrete${CONCRETE_GRADES[row.variant].cube}`;
  return createLine(row, { category: 'concrete', name: { key: priceId }, priceId });
}

function createRebarLine(row) {
  const { percent } = REBAR_ALLOWANCES.find(({ diameter }) => row.diameter <= diameter);
  return createLine(row, {
    category: 'concrete',
    name: { key: 'rebar', values: { bar: row.variant, grade: row.grade } },
    priceId: selectRebarPrice(row.diameter),
    ...addWaste(row, percent),
  });
}

export const FOUNDATION_RULES = {
  excavation: createExcavationLine,
  pile: listPileLines,
  sand: (row) => createLine(row, { category: 'earthwork', priceId: 'sand', ...addWaste(row, SAND_PERCENT) }),
  leanConcrete: (row) => createLine(row, { category: 'concrete', priceId: 'leanConcrete' }),
  concrete: createConcreteLine,
  formwork: (row) => createLine(row, { category: 'concrete', priceId: 'formwork' }),
  rebar: createRebarLine,
};

export function listTieWireLines(rows) {
  const rebarMass = sumBy(
    rows.filter((row) => row.kind === 'rebar'),
    (row) => createRebarLine(row).quantity,
  );
  if (rebarMass === 0) return [];
  return [
    createLine(
      { id: 'tieWire', kind: 'tieWire', quantity: rebarMass, unit: 'kg' },
      {
        category: 'concrete',
        priceId: 'tieWire',
        quantity: (rebarMass * TIE_WIRE_KG_PER_TONNE) / 1000,
        allowance: { key: 'tieWire', values: { massPerTonne: TIE_WIRE_KG_PER_TONNE } },
      },
    ),
  ];
}
