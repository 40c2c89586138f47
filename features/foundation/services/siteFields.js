// The form groups that apply to every footing of a project.
import { ASSUMED_SOIL_CAPACITY, PILE_TYPES, PRESSURE_BASES } from '@saoek/engine/calculators/foundation/inputs.js';
import { CONCRETE_GRADES, REBAR_GRADES } from '@saoek/engine/calculators/foundation/materials.js';
import { formatNumber } from '@saoek/engine/utils/format.js';
import { toWeight } from '@saoek/engine/utils/numbers.js';
import { formatDraftNumber } from '../../../utils/parseNumber';
import { joinDetails } from '../../calculation/services/resultText';
import { combinationSetField } from '../../calculation/services/roofFields';

/** Returns a `getHint` that converts kN to tonnes, or kPa to tonnes per m², for the message `key`. */
export function createTonneHint(key) {
  return (t, value) => (value ? t(key, { value: formatNumber(value / toWeight(1000)) }) : '');
}

const definePileLoad = (name) => ({ name, type: 'number', unit: 'kN', getHint: createTonneHint('tonnes') });
const hasSoilReport = (values) => values.hasSoilReport;

export const SITE_GROUPS = [
  {
    id: 'soil',
    icon: 'earth-outline',
    getSummary: (t, values) =>
      joinDetails(
        values.hasSoilReport
          ? `${formatDraftNumber(values.soilCapacity)} kPa ${t(`basis.${values.pressureBasis}`)}`
          : t('assumedCapacity', { capacity: ASSUMED_SOIL_CAPACITY }),
        t('depthSummary', { depth: formatDraftNumber(values.depth) }),
      ),
    fields: [
      { name: 'hasSoilReport', type: 'switch', isWide: true },
      {
        name: 'soilCapacity',
        type: 'number',
        unit: 'kPa',
        isVisible: hasSoilReport,
        getHint: createTonneHint('tonnesPerArea'),
      },
      { name: 'pressureBasis', type: 'select', options: PRESSURE_BASES, isVisible: hasSoilReport },
      { name: 'depth', type: 'number', unit: 'm' },
      { name: 'soilUnitWeight', type: 'number', unit: 'kN/m³' },
      { name: 'frictionCoefficient', type: 'number' },
      { name: 'passiveCoefficient', type: 'number' },
    ],
  },
  {
    id: 'piles',
    icon: 'barcode-outline',
    getSummary: (t, { pileType, pileSize, pileCompression }) =>
      t('pileSummary', {
        type: t(`option.pile.${pileType}`),
        size: formatDraftNumber(pileSize),
        load: formatDraftNumber(pileCompression),
      }),
    fields: [
      { name: 'pileType', type: 'select', options: PILE_TYPES, optionKey: 'pile' },
      { name: 'pileSize', type: 'number', unit: 'mm' },
      { name: 'pileLength', type: 'number', unit: 'm' },
      definePileLoad('pileCompression'),
      definePileLoad('pileTension'),
      definePileLoad('pileLateral'),
    ],
  },
  {
    id: 'materials',
    icon: 'layers-outline',
    getSummary: (t, { concreteGrade, rebarGrade }) => joinDetails(t(`option.concrete.${concreteGrade}`), rebarGrade),
    fields: [
      {
        name: 'concreteGrade',
        type: 'select',
        isWide: true,
        options: Object.keys(CONCRETE_GRADES),
        optionKey: 'concrete',
      },
      {
        name: 'rebarGrade',
        type: 'select',
        getOptions: () =>
          Object.entries(REBAR_GRADES).map(([value, { fy }]) => ({ value, label: value, description: `fy ${fy} MPa` })),
      },
      { name: 'cover', type: 'number', unit: 'mm' },
      combinationSetField,
    ],
  },
];
