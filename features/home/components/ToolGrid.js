import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { ToolIcon } from '../../../components/common/ToolIcon';
import { Touchable } from '../../../components/common/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { TOOLS } from '../../../constants/tools';

export function ToolGrid({ onSelectTool }) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {TOOLS.map((tool) => (
        <Touchable
          key={tool}
          testID={`tool-${tool}`}
          aria-label={t(`tool.${tool}.name`)}
          onPress={() => onSelectTool(tool)}
          style={styles.tile}
        >
          <ToolIcon tool={tool} width={38} />
          <View style={styles.text}>
            <Text variant="smallLabel">{t(`tool.${tool}.name`)}</Text>
            <Text variant="caption" color={colors.textMuted}>
              {t(`tool.${tool}.caption`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
