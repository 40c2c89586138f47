import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { formatPointId } from '@saoek/engine/calculators/foundation/grid.js';
import { formatRatio } from '@saoek/engine/utils/format.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { colors } from '../../../constants/theme';
import { joinDetails } from '../../calculation/services/resultText';
import { formatTypeTitle } from '../services/footingText';
import { listGridPoints } from '../services/planEdits';

/** Every grid point as a row that does what a tap on the canvas does. */
export function PointListSheet({ plan, designs, onClose }) {
  const { t } = useTranslation('foundation');
  const { values } = useFormikContext();

  function renderPoint({ item: pointId, index }) {
    const footing = values.footings[plan.footingIds.indexOf(pointId)];
    const rowProps = { title: pointId, hasDivider: index > 0, onPress: () => plan.pressPoint(pointId, true) };
    if (!footing) {
      const leading = <Icon name="add-circle-outline" size={22} color={colors.primary} />;
      return (
        <ListRow {...rowProps} leading={leading} subtitle={t('emptyPoint')} aria-label={t('placeAt', { pointId })} />
      );
    }
    const isSelected = plan.selectedIds.includes(pointId);
    const { type, status, ratio } = designs.get(pointId) ?? {};
    const subtitle = status ? formatTypeTitle(t, type) : t(`option.footingType.${footing.type}`);
    return (
      <ListRow
        {...rowProps}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={joinDetails(
          pointId,
          subtitle,
          status && `${formatRatio(ratio)} ${t(status === 'fail' ? 'fail' : 'pass')}`,
        )}
        leading={
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={22}
            color={isSelected ? colors.primary : colors.textMuted}
          />
        }
        subtitle={subtitle}
        trailing={status && <Badge status={status} label={formatRatio(ratio)} />}
      />
    );
  }

  return (
    <Sheet
      isTall
      title={t('pointList')}
      subtitle={t('selectedCount', { count: plan.selectedIds.length })}
      onClose={onClose}
    >
      <BottomSheetFlatList
        data={listGridPoints(values).map(formatPointId)}
        keyExtractor={(pointId) => pointId}
        renderItem={renderPoint}
      />
    </Sheet>
  );
}
