import {
  BAY_COUNT_LIMITS,
  ENCLOSURES,
  listSimpleGroups,
  SIMPLE_GROUPS,
  SIMPLE_ROOF_SHAPES,
  SIMPLE_SECTION_FAMILIES,
} from '@saoek/engine/calculators/simple/inputs.js';
import { formatSectionName } from '@saoek/engine/sections/library.js';
import { formatDraftNumber } from '../../utils/parseNumber';
import { STANDARD_TABS } from '../calculation/components/standardTabs';
import { joinDetails } from '../calculation/services/resultText';
import {
  ceilingField,
  defineLoadGroup,
  definePressureField,
  defineSectionField,
  defineWindGroup,
  purlinGroup,
  steelGradeField,
} from '../calculation/services/roofFields';
import { BaysField } from './components/BaysField';
import { CuttingListTab } from './components/CuttingListTab';
import { MemberSummary } from './components/MemberSummary';

// An open building has no walls, and always takes the internal pressure of large openings.
const WALL_FIELD_NAMES = ['openings', 'includeRegulationWind'];

function defineBaysField(name) {
  return { name, Component: BaysField, isWide: true, unit: 'm', maximumCount: BAY_COUNT_LIMITS[name] };
}

function defineSimpleWindGroup() {
  const group = defineWindGroup();
  const isEnclosed = ({ enclosure }) => enclosure === 'enclosed';
  const fields = group.fields.map((field) =>
    WALL_FIELD_NAMES.includes(field.name) ? { ...field, isVisible: isEnclosed } : field,
  );
  return { ...group, fields };
}

export const simpleDefinition = {
  diagramHeight: 230,
  ResultSummary: MemberSummary,
  tabs: Object.values({ ...STANDARD_TABS, quantities: { id: 'quantities', Component: CuttingListTab } }),
  formGroups: [
    {
      id: 'geometry',
      fields: [
        defineBaysField('widthBays'),
        defineBaysField('lengthBays'),
        { name: 'eaveHeight', type: 'number', unit: 'm' },
        { name: 'enclosure', type: 'select', options: ENCLOSURES },
      ],
    },
    {
      id: 'roof',
      icon: 'triangle-outline',
      getSummary: (t, { roofShape, pitch, rafterSpacing }) =>
        t('roofSummary', {
          shape: t(`option.roofShape.${roofShape}`),
          pitch: formatDraftNumber(pitch),
          spacing: formatDraftNumber(rafterSpacing),
        }),
      fields: [
        { name: 'roofShape', type: 'select', options: SIMPLE_ROOF_SHAPES },
        { name: 'pitch', type: 'number', unit: '°' },
        { name: 'overhang', type: 'number', unit: 'm' },
        { name: 'endOverhang', type: 'number', unit: 'm' },
        { name: 'rafterSpacing', type: 'number', unit: 'm', isWide: true },
      ],
    },
    {
      id: 'sections',
      icon: 'layers-outline',
      getSummary: (t, { sections }) =>
        joinDetails(formatSectionName(sections.columns), formatSectionName(sections.rafters)),
      fields: [
        ...SIMPLE_GROUPS.filter((groupId) => groupId !== 'purlins').map((groupId) => ({
          ...defineSectionField(groupId, SIMPLE_SECTION_FAMILIES),
          isVisible: ({ roofShape }) => listSimpleGroups(roofShape).includes(groupId),
        })),
        steelGradeField,
      ],
    },
    purlinGroup,
    defineLoadGroup([
      definePressureField('deadLoad'),
      definePressureField('liveLoad'),
      { ...definePressureField('superimposedDeadLoad'), isWide: true },
      ceilingField,
    ]),
    defineSimpleWindGroup(),
  ],
};
