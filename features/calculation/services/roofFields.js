// Form fields and groups that the roof calculators share.
import { MAXIMUM_SAG_ROD_COUNT, PURLIN_SECTION_FAMILIES } from '@saoek/engine/calculators/purlins/inputs.js';
import { COMBINATION_SETS } from '@saoek/engine/loads/combinations.js';
import { DEFLECTION_LIMITS, ROOFING_TYPES } from '@saoek/engine/loads/roofing.js';
import {
  EXPOSURES,
  getLocation,
  IMPORTANCE_FACTORS,
  INTERNAL_COEFFICIENTS,
  LOCATIONS,
  WIND_GROUPS,
} from '@saoek/engine/loads/windSite.js';
import { COLD_FORMED_GRADES, listMaterialNames, STEEL_GRADES } from '@saoek/engine/sections/grades.js';
import { formatSectionName } from '@saoek/engine/sections/library.js';
import { formatNumber } from '@saoek/engine/utils/format.js';
import { toWeight } from '@saoek/engine/utils/numbers.js';
import { formatDraftNumber } from '../../../utils/parseNumber';
import { joinDetails } from './resultText';

/** Returns a field in kPa whose hint gives the equivalent in kgf/m². */
export function definePressureField(name) {
  return {
    name,
    type: 'number',
    unit: 'kPa',
    getHint: (t, value) => t('equivalentPressure', { value: formatNumber(value / toWeight(1)) }),
  };
}

function formatLocationName(t, location) {
  if (!location.en) return t('windGroup', { group: location.windGroup });
  const name = location[t('languageCode')];
  if (!location.districts) return name;
  return t(location.districts.length > 0 ? 'listedDistricts' : 'otherDistricts', { name });
}

function formatWindSpeed(location) {
  const { speed, typhoonFactor } = WIND_GROUPS[location.windGroup];
  return `${formatNumber(speed * typhoonFactor)} m/s`;
}

function listLocationOptions(t) {
  const options = LOCATIONS.map((location) => ({
    value: location.id,
    label: formatLocationName(t, location),
    description: joinDetails(
      location.en && t('windGroup', { group: location.windGroup }),
      formatWindSpeed(location),
      location.districts?.join(' '),
    ),
    keywords: [location.en, location.th, ...(location.districts ?? [])].join(' '),
    isProvince: Boolean(location.en),
  }));
  // Hermes builds a system collator for every call of localeCompare.
  const collator = new Intl.Collator(t('languageCode'));
  return options.sort(
    (first, second) => second.isProvince - first.isProvince || collator.compare(first.label, second.label),
  );
}

export const provinceField = { name: 'province', type: 'select', isWide: true, getOptions: listLocationOptions };

export const steelGradeField = {
  name: 'steelGrade',
  type: 'select',
  isWide: true,
  getOptions: () => STEEL_GRADES.map((grade) => ({ value: grade, label: listMaterialNames(grade).join(' · ') })),
};

export const roofingField = {
  name: 'roofing',
  type: 'select',
  isWide: true,
  options: Object.keys(ROOFING_TYPES),
  getLinkedValues: (roofing) => ({ deadLoad: ROOFING_TYPES[roofing].deadLoad }),
};

export const ceilingField = { name: 'ceiling', type: 'select', isWide: true, options: Object.keys(DEFLECTION_LIMITS) };

export const combinationSetField = { name: 'combinationSet', type: 'select', isWide: true, options: COMBINATION_SETS };

/** Returns the picker of `sections.<groupId>`. */
export function defineSectionField(groupId, families) {
  return { name: `sections.${groupId}`, labelKey: `group.${groupId}`, type: 'section', isWide: true, families };
}

export const purlinGroup = {
  id: 'purlins',
  icon: 'reorder-four-outline',
  getSummary: (t, { sections, purlinSpacing }) =>
    t('purlinSummary', { section: formatSectionName(sections.purlins), spacing: formatDraftNumber(purlinSpacing) }),
  fields: [
    defineSectionField('purlins', PURLIN_SECTION_FAMILIES),
    { name: 'purlinSpacing', type: 'number', unit: 'm' },
    { name: 'sagRodCount', type: 'number', step: { size: 1, minimum: 0, maximum: MAXIMUM_SAG_ROD_COUNT } },
    {
      name: 'coldFormedGrade',
      type: 'select',
      isWide: true,
      getOptions: () => COLD_FORMED_GRADES.map((grade) => ({ value: grade, label: grade })),
    },
  ],
};

function summarizeRoofLoads(t, { roofing, deadLoad, liveLoad }) {
  return t('loadSummary', {
    roofing: t(`option.roofing.${roofing}`),
    deadLoad: formatDraftNumber(deadLoad),
    liveLoad: formatDraftNumber(liveLoad),
  });
}

/** Returns the load group of a form, with the calculator's `loadFields` after the roofing. */
export function defineLoadGroup(loadFields) {
  return {
    id: 'loads',
    icon: 'arrow-down-outline',
    getSummary: summarizeRoofLoads,
    fields: [roofingField, ...loadFields, combinationSetField],
  };
}

/** Returns the wind group of a form, with the calculator's `buildingFields` after the province. */
export function defineWindGroup(buildingFields = []) {
  return {
    id: 'wind',
    icon: 'navigate-outline',
    getSummary: (t, { province, exposure }) =>
      joinDetails(
        formatLocationName(t, getLocation(province)),
        formatWindSpeed(getLocation(province)),
        t('exposureSummary', { exposure }),
      ),
    fields: [
      provinceField,
      ...buildingFields,
      { name: 'exposure', type: 'select', options: EXPOSURES },
      { name: 'importance', type: 'select', options: Object.keys(IMPORTANCE_FACTORS) },
      { name: 'openings', type: 'select', isWide: true, options: Object.keys(INTERNAL_COEFFICIENTS) },
      { name: 'includeRegulationWind', type: 'switch', isWide: true },
    ],
  };
}
