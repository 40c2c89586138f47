import { ENVELOPE } from '@saoek/engine/diagrams/forceViews.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { screenContentStyle } from '../../../../components/common/Screen';
import { SelectField } from '../../../../components/common/SelectField';
import { DiagramCard } from '../../../../components/diagram/DiagramCard';
import { spacing } from '../../../../constants/theme';
import { useEditor } from '../../hooks/useEditor';
import { formatMemberName, joinDetails } from '../../services/resultText';

const PLOT_HEIGHT = 140;

function listCombinationIds({ members, combinationIds }, memberId) {
  return members.find((member) => member.id === memberId)?.combinationIds ?? combinationIds;
}

export function DiagramsTab() {
  const { tool, definition, getExplanation } = useEditor();
  const { t } = useTranslation(tool);
  const explanation = getExplanation();
  const [selectedMemberId, selectMember] = useState(null);
  const [selectedCombinationId, selectCombination] = useState(ENVELOPE);
  // A new result may no longer have the selected member or combination.
  const memberId = explanation.members.some((member) => member.id === selectedMemberId) ? selectedMemberId : null;
  const combinationId = listCombinationIds(explanation, memberId).includes(selectedCombinationId)
    ? selectedCombinationId
    : ENVELOPE;
  const views = useMemo(
    () => explanation.getViews({ memberId, combinationId }),
    [explanation, memberId, combinationId],
  );

  const memberOptions = [
    { value: null, label: t('wholeStructure') },
    ...explanation.members.map(({ id, groupId }) => ({
      value: id,
      label: `${t(`group.${groupId}`)} ${formatMemberName(t, id)}`,
    })),
  ];
  const combinationOptions = [
    { value: ENVELOPE, label: t('envelope') },
    ...listCombinationIds(explanation, memberId).map((id) => ({ value: id, label: id })),
  ];

  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      <View style={styles.selectors}>
        {explanation.members.length > 0 && (
          <SelectField
            label={t('memberSelector')}
            options={memberOptions}
            value={memberId}
            onChange={selectMember}
            testID="select-member"
            style={styles.selector}
          />
        )}
        {combinationOptions.length > 1 && (
          <SelectField
            label={t('column.combination')}
            options={combinationOptions}
            value={combinationId}
            onChange={selectCombination}
            testID="select-combination"
            style={styles.selector}
          />
        )}
      </View>
      {views.map(({ name, unit, caption, draw, series }, index) => (
        <DiagramCard
          key={`${memberId} ${combinationId} ${index}`}
          title={t(`view.${name}`)}
          caption={joinDetails(unit, caption ?? t(`viewCaption.${name}`, { defaultValue: '' }))}
          unit={unit}
          draw={draw}
          series={series}
          height={series ? PLOT_HEIGHT : (definition.diagramHeight ?? 160)}
          testID={`diagram-${name}`}
          onSelectMember={selectMember}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  selectors: { flexDirection: 'row', gap: spacing.sm },
  selector: { flex: 1 },
});
