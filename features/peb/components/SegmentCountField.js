import { MAXIMUM_SEGMENT_COUNT } from '@saoek/engine/calculators/peb/inputs.js';
import { createRange } from '@saoek/engine/utils/numbers.js';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/common/SelectField';
import { resizeSegments } from '../services/segments';

/** Chooses how many segments a member has. Its value is the list of segments, whose own fields show their errors. */
export function SegmentCountField({ tool, label, value: segments, onChange, style, testID }) {
  const { t } = useTranslation(tool);
  const options = createRange(MAXIMUM_SEGMENT_COUNT).map((index) => ({
    value: index + 1,
    label: t('segmentCount', { count: index + 1 }),
  }));
  return (
    <SelectField
      label={label}
      options={options}
      value={segments.length}
      onChange={(count) => onChange(resizeSegments(segments, count))}
      style={style}
      testID={testID}
    />
  );
}
