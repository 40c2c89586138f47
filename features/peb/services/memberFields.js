// The form fields of the welded members.
import { FLANGE_THICKNESSES, MAXIMUM_SEGMENT_COUNT, WEB_THICKNESSES } from '@saoek/engine/calculators/peb/inputs.js';
import { createRange } from '@saoek/engine/utils/numbers.js';
import { formatDraftNumber } from '../../../utils/parseNumber';
import { joinDetails } from '../../calculation/services/resultText';
import { SegmentCountField } from '../components/SegmentCountField';

function defineThicknessField(name, thicknesses) {
  return { name, type: 'select', getOptions: () => thicknesses.map((value) => ({ value, label: `${value} mm` })) };
}

const PLATE_FIELDS = [
  defineThicknessField('webThickness', WEB_THICKNESSES),
  { name: 'flangeWidth', type: 'number', unit: 'mm' },
  defineThicknessField('flangeThickness', FLANGE_THICKNESSES),
];

function defineSegmentFields(memberName, idPrefix, index) {
  const spliceField = {
    name: 'startPercent',
    labelKey: `segmentField.${memberName}Splice`,
    type: 'number',
    unit: '%',
    isWide: true,
  };
  const fields = [
    ...(index > 0 ? [spliceField] : []),
    { name: 'endWebDepth', type: 'number', unit: 'mm' },
    ...PLATE_FIELDS,
  ];
  return fields.map((field) => ({
    labelKey: `segmentField.${field.name}`,
    ...field,
    name: `${memberName}.segments.${index}.${field.name}`,
    labelValues: { segmentId: `${idPrefix}${index + 1}` },
    isVisible: (values) => index < values[memberName].segments.length,
  }));
}

function summarizePlates(t, webDepths, plates) {
  const flanges = plates.map(
    ({ flangeWidth, flangeThickness }) => `${formatDraftNumber(flangeWidth)}×${flangeThickness}`,
  );
  return joinDetails(
    t('webSummary', { depths: webDepths.map(formatDraftNumber).join('–') }),
    t('flangeSummary', { sizes: [...new Set(flanges)].join(', ') }),
  );
}

/** Returns the form group of the `column` or the `rafter`. */
export function defineMemberGroup(memberName, idPrefix, icon) {
  return {
    id: memberName,
    icon,
    getSummary(t, { [memberName]: { startWebDepth, segments } }) {
      return summarizePlates(t, [startWebDepth, ...segments.map((segment) => segment.endWebDepth)], segments);
    },
    fields: [
      {
        name: `${memberName}.segments`,
        Component: SegmentCountField,
        listReportFacts: (t, segments) => [[t(`field.${memberName}.segments`), String(segments.length)]],
      },
      { name: `${memberName}.startWebDepth`, type: 'number', unit: 'mm' },
      ...createRange(MAXIMUM_SEGMENT_COUNT).flatMap((index) => defineSegmentFields(memberName, idPrefix, index)),
    ],
  };
}

export const interiorPlateFields = [{ name: 'webDepth', type: 'number', unit: 'mm' }, ...PLATE_FIELDS].map((field) => ({
  ...field,
  name: `interiorColumn.${field.name}`,
  isVisible: ({ interiorColumnCount }) => interiorColumnCount !== 0,
}));
