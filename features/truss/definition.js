import {
  ROOF_SHAPES,
  TRUSS_GROUPS,
  TRUSS_SECTION_FAMILIES,
  TRUSS_TYPES,
  WEB_CONNECTIONS,
} from '@saoek/engine/calculators/truss/inputs.js';
import { DEFLECTION_LIMITS } from '@saoek/engine/loads/roofing.js';
import { formatSectionName } from '@saoek/engine/sections/library.js';
import { formatDraftNumber } from '../../utils/parseNumber';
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

function usesGussets({ webConnection, sections }) {
  return webConnection === 'gusset' || Object.values(sections).some((sectionId) => /^2?L-/.test(sectionId));
}

export const trussDefinition = {
  formGroups: [
    {
      id: 'geometry',
      fields: [
        { name: 'span', type: 'number', unit: 'm' },
        { name: 'pitch', type: 'number', unit: '°' },
        { name: 'trussType', type: 'select', options: TRUSS_TYPES },
        { name: 'panelCount', type: 'number', step: { size: 2, minimum: 4, maximum: 60 } },
      ],
    },
    {
      id: 'shape',
      icon: 'triangle-outline',
      getSummary: (t, { roofShape, trussSpacing, overhang }) =>
        t('shapeSummary', {
          shape: t(`option.roofShape.${roofShape}`),
          spacing: formatDraftNumber(trussSpacing),
          overhang: formatDraftNumber(overhang),
        }),
      fields: [
        { name: 'roofShape', type: 'select', options: ROOF_SHAPES },
        { name: 'trussSpacing', type: 'number', unit: 'm' },
        { name: 'heelDepth', type: 'number', unit: 'm' },
        { name: 'overhang', type: 'number', unit: 'm' },
      ],
    },
    {
      id: 'sections',
      icon: 'layers-outline',
      getSummary: (t, { sections, steelGrade }) =>
        joinDetails(formatSectionName(sections.topChord), formatSectionName(sections.diagonals), steelGrade),
      fields: [
        ...TRUSS_GROUPS.map((groupId) => defineSectionField(groupId, TRUSS_SECTION_FAMILIES)),
        steelGradeField,
        { name: 'webConnection', type: 'select', isWide: true, options: WEB_CONNECTIONS },
        { name: 'weldLength', type: 'number', unit: 'mm', isVisible: usesGussets },
      ],
    },
    purlinGroup,
    defineLoadGroup([
      definePressureField('deadLoad'),
      definePressureField('superimposedDeadLoad'),
      definePressureField('liveLoad'),
    ]),
    defineWindGroup([
      { name: 'eaveHeight', type: 'number', unit: 'm' },
      { name: 'buildingLength', type: 'number', unit: 'm' },
    ]),
    {
      id: 'bracing',
      icon: 'git-commit-outline',
      getSummary: (t, { bottomBracingSpacing, ceiling }) =>
        t('bracingSummary', {
          bracingSpacing: formatDraftNumber(bottomBracingSpacing),
          limit: DEFLECTION_LIMITS[ceiling].live,
        }),
      fields: [{ name: 'bottomBracingSpacing', type: 'number', unit: 'm' }, ceilingField],
    },
  ],
};
