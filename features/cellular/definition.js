import { validateInputs } from '@saoek/engine';
import {
  BEAM_DEFLECTION_LIMITS,
  BRACING_TYPES,
  DESIGN_METHODS,
  END_SUPPORTS,
  OPENING_SHAPES,
  PARENT_SECTION_FAMILIES,
} from '@saoek/engine/calculators/cellular/inputs.js';
import { getTypicalOpenings } from '@saoek/engine/calculators/cellular/typicalOpenings.js';
import { STEEL_GRADES } from '@saoek/engine/sections/grades.js';
import { formatNumber } from '@saoek/engine/utils/format.js';
import { toWeight } from '@saoek/engine/utils/numbers.js';
import { formatDraftNumber } from '../../utils/parseNumber';
import { joinDetails } from '../calculation/services/resultText';
import { ExpansionSummary } from './components/ExpansionSummary';
import { PointLoadsField } from './components/PointLoadsField';

const isCircular = ({ openingShape }) => openingShape === 'circular';
const isHexagonal = ({ openingShape }) => openingShape === 'hexagonal';
const hasPointLoads = ({ pointLoads }) => pointLoads.length > 0;

/** Returns typical opening sizes if those of the draft `values` break a limit, else no changes. */
function refitOpenings(values) {
  const typicalOpenings = getTypicalOpenings(values);
  const hasOpeningIssue = validateInputs('cellular', values).issues.some(({ path }) => path in typicalOpenings);
  return hasOpeningIssue ? typicalOpenings : {};
}

function linkOpeningShape(openingShape, values) {
  const method = openingShape === 'hexagonal' ? 'dg31' : values.method;
  return { method, ...refitOpenings({ ...values, openingShape, method }) };
}

function defineLineLoadField(name) {
  return {
    name,
    type: 'number',
    unit: 'kN/m',
    getHint: (t, value) => t('equivalentLineLoad', { value: formatNumber(value / toWeight(1)) }),
  };
}

function listPointLoadFacts(t, pointLoads) {
  return pointLoads.map(({ position, deadLoad, liveLoad }, index) => [
    `${t('pointLoadTitle', { name: `P${index + 1}` })} @ ${position} m`,
    `D = ${deadLoad} kN, L = ${liveLoad} kN`,
  ]);
}

export const cellularDefinition = {
  diagramHeight: 240,
  ResultSummary: ExpansionSummary,
  formGroups: [
    {
      id: 'beam',
      fields: [
        {
          name: 'parentSection',
          type: 'section',
          groupId: 'beam',
          isWide: true,
          families: PARENT_SECTION_FAMILIES,
          getLinkedValues: (parentSection, values) => refitOpenings({ ...values, parentSection }),
        },
        { name: 'span', type: 'number', unit: 'm' },
        { name: 'openingShape', type: 'select', options: OPENING_SHAPES, getLinkedValues: linkOpeningShape },
        { name: 'openingDiameter', type: 'number', unit: 'mm', isVisible: isCircular },
        { name: 'openingSpacing', type: 'number', unit: 'mm', isVisible: isCircular },
        { name: 'openingHeight', type: 'number', unit: 'mm', isVisible: isHexagonal },
        { name: 'postWidth', type: 'number', unit: 'mm', isVisible: isHexagonal },
        { name: 'cutAngle', type: 'number', unit: '°', isVisible: isHexagonal },
      ],
    },
    { id: 'loads', fields: [defineLineLoadField('deadLoad'), defineLineLoadField('liveLoad')] },
    {
      id: 'pointLoads',
      icon: 'arrow-down-outline',
      getSummary: (t, { pointLoads }) =>
        pointLoads.length === 0
          ? t('noPointLoads')
          : t('pointLoadSummary', {
              positions: pointLoads.map(({ position }) => formatDraftNumber(position)).join(', '),
            }),
      fields: [
        { name: 'pointLoads', isWide: true, Component: PointLoadsField, listReportFacts: listPointLoadFacts },
        { name: 'isBracedAtPointLoads', type: 'switch', isWide: true, isVisible: hasPointLoads },
      ],
    },
    {
      id: 'method',
      icon: 'book-outline',
      getSummary: (t, { method, steelGrade }) => joinDetails(t(`option.method.${method}`), steelGrade),
      fields: [
        { name: 'method', type: 'select', isWide: true, options: DESIGN_METHODS },
        {
          name: 'steelGrade',
          type: 'select',
          getOptions: () => STEEL_GRADES.map((grade) => ({ value: grade, label: grade })),
        },
        { name: 'beamCount', type: 'number', step: { size: 1, minimum: 1, maximum: 500 } },
        { name: 'includeRegulationFactors', type: 'switch', isWide: true },
      ],
    },
    {
      id: 'bracing',
      icon: 'git-commit-outline',
      getSummary: (t, { bracing, bracingSpacing, deflectionLimit }) =>
        joinDetails(
          t(`bracingSummary.${bracing}`, { spacing: formatDraftNumber(bracingSpacing) }),
          `L/${BEAM_DEFLECTION_LIMITS[deflectionLimit].live}`,
        ),
      fields: [
        { name: 'bracing', type: 'select', options: BRACING_TYPES },
        { name: 'bracingSpacing', type: 'number', unit: 'm', isVisible: ({ bracing }) => bracing === 'intervals' },
        { name: 'endSupport', type: 'select', isWide: true, options: END_SUPPORTS },
        {
          name: 'bearingLength',
          type: 'number',
          unit: 'mm',
          isWide: true,
          isVisible: (values) => values.endSupport === 'seated' || hasPointLoads(values),
        },
        { name: 'deflectionLimit', type: 'select', isWide: true, options: Object.keys(BEAM_DEFLECTION_LIMITS) },
      ],
    },
  ],
};
