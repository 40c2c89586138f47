import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Sheet, sheetContentStyle } from '../../../../components/common/Sheet';
import { Text } from '../../../../components/common/Text';
import { colors } from '../../../../constants/theme';
import { joinDetails } from '../../../calculation/services/resultText';
import { useItemRemoval } from '../../hooks/useItemRemoval';
import { useWrite } from '../../hooks/useWrite';
import { describeCalculation } from '../../services/boqText';
import { keepDuplicate, replaceWithDuplicate } from '../../services/itemRepository';

function Version({ heading, item }) {
  const { t } = useTranslation('boq');
  return (
    <Card style={{ gap: 0 }}>
      <Text variant="caption" color={colors.textMuted}>
        {heading}
      </Text>
      <Text variant="label">{item ? item.description : t('conflict.deleted')}</Text>
      {item && (
        <Text variant="small" color={colors.textSecondary}>
          {joinDetails(describeCalculation(t, item), item.note)}
        </Text>
      )}
    </Card>
  );
}

/** Resolves the sync-conflict duplicate `item`. */
export function ConflictSheet({ item, items, onClose }) {
  const { t } = useTranslation('boq');
  const write = useWrite();
  const removeItem = useItemRemoval();
  const original = items.find((other) => other.id === item.conflictOf);

  function resolveConflict(applyChoice) {
    applyChoice();
    onClose();
  }

  const replaceOriginal = () => write((database) => replaceWithDuplicate(database, original, item));
  const keepBoth = () => write((database) => keepDuplicate(database, item));
  return (
    <Sheet title={t('conflict.heading')} subtitle={t('conflict.message')} onClose={onClose}>
      <View style={sheetContentStyle}>
        <Version heading={t('conflict.current')} item={original} />
        <Version heading={t('conflict.other')} item={item} />
        <Button label={t('conflict.useOther')} onPress={() => resolveConflict(replaceOriginal)} />
        {original && (
          <Button variant="secondary" label={t('conflict.keepBoth')} onPress={() => resolveConflict(keepBoth)} />
        )}
        <Button
          variant="secondary"
          label={t('conflict.discard')}
          onPress={() => resolveConflict(() => removeItem(item))}
        />
      </View>
    </Sheet>
  );
}
