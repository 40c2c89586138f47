// Rates in baht, before VAT and delivery. Every labour rate is from the Comptroller General's circular W 480 of
// 26 June 2026. A null rate has no source. docs/boq.md cites each `materialSource`.

const MATERIALS = [
  // id, category, unit, materialRate, labourRate, materialSource
  ['excavationShallow', 'earthwork', 'm³', 0, 121],
  ['excavationMedium', 'earthwork', 'm³', 0, 153],
  ['excavationDeep', 'earthwork', 'm³', 0, 181],
  ['sand', 'earthwork', 'm³', 480, 112, 'reference'],
  ['leanConcrete', 'concrete', 'm³', 2900, 427, 'ministry'],
  ['concrete210', 'concrete', 'm³', 2960, 421, 'ministry'],
  ['concrete240', 'concrete', 'm³', 3020, 421, 'ministry'],
  ['concrete280', 'concrete', 'm³', 3080, 421, 'ministry'],
  ['concrete300', 'concrete', 'm³', null, 421],
  ['concrete320', 'concrete', 'm³', null, 421],
  ['concrete350', 'concrete', 'm³', null, 421],
  ['concrete400', 'concrete', 'm³', null, 421],
  ['formwork', 'concrete', 'm²', 404, 163, 'reference'],
  ['rebar6', 'concrete', 'kg', 27, 4.9, 'reference'],
  ['rebar9', 'concrete', 'kg', 26, 4.9, 'reference'],
  ['rebarMedium', 'concrete', 'kg', 24.4, 3.9, 'ministry'],
  ['rebarLarge', 'concrete', 'kg', 24.5, 3.5, 'reference'],
  ['tieWire', 'concrete', 'kg', 45, 0, 'reference'],
  ['trussSteel', 'steel', 'kg', 32, 14, 'reference'],
  ['frameSteel', 'steel', 'kg', 32, 14, 'reference'],
  ['roofSteel', 'steel', 'kg', 32, 12, 'reference'],
  ['fabricatedSteel', 'steel', 'kg', 32, 16, 'reference'],
  ['lippedChannel', 'steel', 'kg', 30, 12, 'ministry'],
  ['metalSheet', 'roofing', 'm²', 157.29, 72, 'retailer'],
  ['insulatedSheet', 'roofing', 'm²', 320, 72, 'market'],
  ['fibreCement', 'roofing', 'm²', null, 46],
  ['concreteTile', 'roofing', 'm²', 220, 76, 'reference'],
  ['clayTile', 'roofing', 'm²', null, null],
  ['paint', 'paint', 'm²', null, 36],
];

/** Precast I and solid square piles by width in mm. The driving rate is for `length` m, in a job of 25 to 50 piles. */
export const PILE_RATES = {
  180: { length: 9, driving: 562, cutting: { i: 154, square: 185 } },
  220: { length: 15, driving: 1047, cutting: { i: 185, square: 205 } },
  260: { length: 21, driving: 1486, cutting: { i: 236, square: 256 } },
  300: { length: 21, driving: 1973, cutting: { i: 256, square: 287 } },
  350: { length: 21, driving: 2614, cutting: { i: 287, square: 308 } },
  400: { length: 21, driving: 2952, cutting: { i: 308, square: 328 } },
};

function listPilePrices([size, { length, driving, cutting }]) {
  const shared = { category: 'foundation', unit: 'pile', materialRate: 0 };
  return [
    {
      ...shared,
      id: `pileDriving${size}`,
      name: { key: 'pileDriving', values: { size, length } },
      labourRate: driving,
    },
    ...Object.entries(cutting).map(([pileType, labourRate]) => ({
      ...shared,
      id: `pileCutting${size}${pileType}`,
      name: { key: 'pileCutting', values: { size, pileType } },
      labourRate,
    })),
  ];
}

const BUILT_IN_PRICES = [
  ...MATERIALS.map(([id, category, unit, materialRate, labourRate, materialSource]) => ({
    id,
    name: { key: id },
    category,
    unit,
    materialRate,
    labourRate,
    materialSource,
  })),
  ...Object.entries(PILE_RATES).flatMap(listPilePrices),
];

/**
 * Returns the prices by id. `userRates` is `[{ priceId, materialRate, labourRate }]`, most recent first; the first
 * entry of a price replaces its built-in rates.
 */
export function createPriceList(userRates = []) {
  return new Map(
    BUILT_IN_PRICES.map((price) => {
      const userRate = userRates.find((candidate) => candidate.priceId === price.id);
      if (!userRate) return [price.id, price];
      const { materialRate, labourRate } = userRate;
      return [price.id, { ...price, materialRate, labourRate, isEdited: true }];
    }),
  );
}

/** Returns the rate fields of an item priced at `priceId`. They are all null if the list has no such price. */
export function getListedRates(priceList, priceId) {
  const { materialRate = null, labourRate = null } = priceList.get(priceId) ?? {};
  return { rate: null, materialRate, labourRate };
}

export function selectRebarPrice(diameter) {
  if (diameter < 10) return diameter <= 6 ? 'rebar6' : 'rebar9';
  return diameter <= 16 ? 'rebarMedium' : 'rebarLarge';
}

/** `sectionFamily` is optional, and names a family of the section library. */
export function selectSteelPrice({ tool, groupId = '', sectionFamily }) {
  if (['lippedChannel', 'pairedLippedChannel'].includes(sectionFamily)) return 'lippedChannel';
  if (groupId.startsWith('purlin')) return 'roofSteel';
  if (tool === 'truss') return 'trussSteel';
  if (tool === 'simple') return groupId.startsWith('column') ? 'frameSteel' : 'roofSteel';
  return 'fabricatedSteel';
}
