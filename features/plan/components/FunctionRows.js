import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { colors } from '../../../constants/theme';

const ICONS = { chat: 'chatbubble-outline', renderHouse: 'image-outline', boqFromDrawing: 'document-text-outline' };

/** One row for each metered function, ending in the text of `getValue(name)`. */
export function FunctionRows({ getValue }) {
  const { t } = useTranslation('plan');
  return Object.entries(ICONS).map(([name, icon], index) => (
    <ListRow
      key={name}
      icon={icon}
      title={t(`function.${name}`)}
      trailing={<Text color={colors.textSecondary}>{getValue(name)}</Text>}
      hasDivider={index > 0}
    />
  ));
}
