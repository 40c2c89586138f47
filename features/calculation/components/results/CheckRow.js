import { useTranslation } from 'react-i18next';
import { getTableRowStyle } from '../../../../components/common/DataTable';
import { ListRow } from '../../../../components/common/ListRow';
import { spacing } from '../../../../constants/theme';
import {
  formatCheckRatio,
  formatCheckTitle,
  formatCheckValues,
  formatClause,
  joinDetails,
} from '../../services/resultText';
import { RatioBar } from './RatioBar';

/** A zebra row for one check. `title` and `subtitle` replace the check's own. */
export function CheckRow({ tool, check, index, title, subtitle, onPress, testID }) {
  const { t } = useTranslation(tool);
  const rowTitle = title ?? formatCheckTitle(t, check);
  return (
    <ListRow
      title={rowTitle}
      subtitle={subtitle ?? joinDetails(formatCheckValues(t, check), formatClause(t, check.clause))}
      trailing={<RatioBar check={check} />}
      hasChevron
      aria-label={`${rowTitle}, ${formatCheckRatio(check)}, ${t(check.pass ? 'pass' : 'fail')}`}
      testID={testID}
      onPress={() => onPress(check)}
      style={[getTableRowStyle(index), { gap: spacing.sm }]}
    />
  );
}
