import { getIn, useFormikContext } from 'formik';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import { Text } from '../../../../components/common/Text';
import { colors, spacing } from '../../../../constants/theme';
import { FormField } from './FormField';

export const FieldGrid = memo(function FieldGrid({ tool, fields }) {
  return (
    <View style={styles.grid}>
      {fields.map((field) => (
        <FormField key={field.name} tool={tool} field={field} />
      ))}
    </View>
  );
});

/** A group that shows its current values while it is closed. An error inside it opens it. */
function CollapsibleGroup({ tool, group, hasDivider }) {
  const { t } = useTranslation(tool);
  const { values, errors } = useFormikContext();
  const [isOpen, setIsOpen] = useState(false);
  const hasError = group.fields.some((field) => getIn(errors, field.name));
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <View>
      <ListRow
        icon={group.icon}
        title={t(`formGroup.${group.id}`)}
        subtitle={hasError ? t('groupHasError') : group.getSummary(t, values)}
        subtitleColor={hasError ? colors.fail : colors.textMuted}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color={colors.textMuted} />}
        hasDivider={hasDivider}
        aria-expanded={isOpen}
        testID={`group-${group.id}`}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.groupBody}>
          <FieldGrid tool={tool} fields={group.fields} />
        </View>
      )}
    </View>
  );
}

/** Renders form groups. A group with `getSummary` is collapsible, and the others are always open. */
export function InputForm({ tool, groups }) {
  const { t } = useTranslation(tool);
  const openGroups = groups.filter((group) => !group.getSummary);
  const collapsibleGroups = groups.filter((group) => group.getSummary);
  return (
    <>
      {openGroups.map((group) => (
        <Card key={group.id}>
          <Text variant="smallLabel" role="heading">
            {t(`formGroup.${group.id}`)}
          </Text>
          <FieldGrid tool={tool} fields={group.fields} />
        </Card>
      ))}
      {collapsibleGroups.length > 0 && (
        <Card isFlush>
          {collapsibleGroups.map((group, index) => (
            <CollapsibleGroup key={group.id} tool={tool} group={group} hasDivider={index > 0} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  groupBody: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg, paddingTop: spacing.xs },
});
