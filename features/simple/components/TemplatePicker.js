import { TEMPLATE_IDS } from '@saoek/engine/calculators/simple/templates.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/common/Field';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';

const ICONS = { carport: 'car-outline', house: 'home-outline', warehouse: 'cube-outline' };

export function TemplatePicker({ tool, label, hint, value, style, onChange }) {
  const { t } = useTranslation(tool);
  return (
    <Field label={label} hint={hint} style={style}>
      <View role="radiogroup" style={styles.row}>
        {TEMPLATE_IDS.map((templateId) => {
          const isSelected = templateId === value;
          const color = isSelected ? colors.primary : colors.textSecondary;
          return (
            <Touchable
              key={templateId}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`template.${templateId}`)}
              testID={`template-${templateId}`}
              onPress={() => !isSelected && onChange(templateId)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <Icon name={ICONS[templateId]} size={26} color={color} />
              <Text variant="smallLabel" color={color} align="center">
                {t(`template.${templateId}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.button,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
