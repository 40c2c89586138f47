import { BASE_TYPES, MAXIMUM_INTERIOR_COLUMN_COUNT, PLATE_GRADES } from '@saoek/engine/calculators/peb/inputs.js';
import { formatDraftNumber } from '../../utils/parseNumber';
import { joinDetails } from '../calculation/services/resultText';
import {
  ceilingField,
  defineLoadGroup,
  definePressureField,
  defineWindGroup,
  purlinGroup,
} from '../calculation/services/roofFields';
import { defineMemberGroup, interiorPlateFields } from './services/memberFields';

export const pebDefinition = {
  diagramHeight: 200,
  formGroups: [
    {
      id: 'geometry',
      fields: [
        { name: 'span', type: 'number', unit: 'm' },
        { name: 'eaveHeight', type: 'number', unit: 'm' },
        { name: 'pitch', type: 'number', unit: '°' },
        { name: 'baySpacing', type: 'number', unit: 'm' },
      ],
    },
    defineMemberGroup('column', 'C', 'pause-outline'),
    defineMemberGroup('rafter', 'R', 'trending-up-outline'),
    {
      id: 'supports',
      icon: 'layers-outline',
      getSummary: (t, { steelGrade, baseType, interiorColumnCount }) =>
        joinDetails(steelGrade, t(`option.baseType.${baseType}`), t('interiorSummary', { count: interiorColumnCount })),
      fields: [
        {
          name: 'steelGrade',
          type: 'select',
          getOptions: () => PLATE_GRADES.map((value) => ({ value, label: value })),
        },
        { name: 'baseType', type: 'select', options: BASE_TYPES },
        {
          name: 'interiorColumnCount',
          type: 'number',
          isWide: true,
          step: { size: 1, minimum: 0, maximum: MAXIMUM_INTERIOR_COLUMN_COUNT },
        },
        ...interiorPlateFields,
      ],
    },
    purlinGroup,
    defineLoadGroup([
      definePressureField('deadLoad'),
      definePressureField('liveLoad'),
      definePressureField('superimposedDeadLoad'),
      definePressureField('wallDeadLoad'),
    ]),
    defineWindGroup([{ name: 'buildingLength', type: 'number', unit: 'm', isWide: true }]),
    {
      id: 'bracing',
      icon: 'git-commit-outline',
      getSummary: (t, { girtSpacing, driftLimit }) =>
        t('bracingSummary', {
          girtSpacing: formatDraftNumber(girtSpacing),
          driftLimit: formatDraftNumber(driftLimit),
        }),
      fields: [
        { name: 'girtSpacing', type: 'number', unit: 'm' },
        { name: 'rafterBraceSpacing', type: 'number', unit: 'm' },
        { name: 'columnBraceSpacing', type: 'number', unit: 'm' },
        ceilingField,
        { name: 'driftLimit', type: 'number', isWide: true },
      ],
    },
  ],
};
