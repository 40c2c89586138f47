import { getCalculator } from '@saoek/engine';
import { ANY_FAMILY } from '@saoek/engine/optimization/sectionVariables.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { NumberField } from '../../../components/common/NumberField';
import { spacing } from '../../../constants/theme';
import { toFormErrors } from '../../calculation/services/draftValidation';
import { CURRENT_FAMILY } from '../services/sizingLimits';

function toggleItem(items, item) {
  return items.includes(item) ? items.filter((candidate) => candidate !== item) : [...items, item];
}

/** Edits the draft `limits` of a search over `groupIds`. `issues` come from `parseLimits`. */
export function LimitsForm({ tool, groupIds, limits, issues, onChange }) {
  const { t } = useTranslation(tool);
  const { families, extraLockIds = [] } = getCalculator(tool).sizing;
  const errors = toFormErrors(t, limits, issues);
  const bindNumber = (name) => ({
    label: t(`autoSize:${name}`),
    hint: t(`autoSize:${name}Hint`),
    value: limits[name],
    error: errors[name],
    onChange: (value) => onChange({ ...limits, [name]: value }),
    style: styles.number,
  });
  const familyOptions = families && [
    ...[CURRENT_FAMILY, ANY_FAMILY].map((value) => ({ value, label: t(`autoSize:family.${value}`) })),
    ...families.map((value) => ({ value, label: t(`family.${value}`) })),
  ];
  const lockOptions = [...groupIds, ...extraLockIds].map((value) => ({
    value,
    label: t(`group.${value}`),
    icon: limits.lockedGroupIds.includes(value) ? 'lock-closed' : 'lock-open-outline',
  }));

  return (
    <>
      <View style={styles.numbers}>
        <NumberField {...bindNumber('targetRatio')} />
        <NumberField {...bindNumber('depthLimit')} unit="mm" />
      </View>
      {familyOptions && (
        <ChipGroup
          label={t('autoSize:sectionFamily')}
          options={familyOptions}
          selectedValues={[limits.family]}
          onPress={(family) => onChange({ ...limits, family })}
        />
      )}
      <ChipGroup
        isMultiple
        label={t('autoSize:locks')}
        options={lockOptions}
        selectedValues={limits.lockedGroupIds}
        onPress={(groupId) => onChange({ ...limits, lockedGroupIds: toggleItem(limits.lockedGroupIds, groupId) })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', gap: spacing.sm },
  number: { flex: 1 },
});
