import { getCalculator } from '@saoek/engine';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Banner } from '../../../../components/common/Banner';
import { TableHeader } from '../../../../components/common/DataTable';
import { Text } from '../../../../components/common/Text';
import { DiagramCard } from '../../../../components/diagram/DiagramCard';
import { colors, spacing } from '../../../../constants/theme';
import { useEditor } from '../../hooks/useEditor';
import {
  formatCheckValues,
  formatClause,
  formatGroupName,
  joinDetails,
  translateMessage,
} from '../../services/resultText';
import { Slot } from '../Slot';
import { CheckRow } from './CheckRow';
import { CheckSheet } from './CheckSheet';
import { ResultDetails } from './ResultDetails';
import { VerdictCard } from './VerdictCard';

function GroupTable({ tool, checks, onSelectCheck }) {
  const { t } = useTranslation(tool);
  return (
    <View>
      <TableHeader title={t('groupColumn')} trailingTitle={t('ratio')} />
      {[...findGoverningChecks(checks, 'groupId').values()].map((check, index) => (
        <CheckRow
          key={check.groupId}
          tool={tool}
          check={check}
          index={index}
          title={formatGroupName(t, check.groupId)}
          subtitle={joinDetails(
            t(`check.${check.checkName}`),
            check.unit === 'mm' ? formatCheckValues(t, check) : formatClause(t, check.clause),
          )}
          testID={`group-result-${check.groupId}`}
          onPress={onSelectCheck}
        />
      ))}
    </View>
  );
}

/** The verdict, the member groups and the table of every check, largest ratio first. */
export function ResultsTab() {
  const { tool, definition, result, isFresh } = useEditor();
  const { t } = useTranslation(tool);
  const [selection, setSelection] = useState(null);
  const sortedChecks = useMemo(() => [...result.checks].sort((first, second) => second.ratio - first.ratio), [result]);
  const drawRatios = useCallback((viewport) => getCalculator(tool).drawRatios(result, viewport), [tool, result]);
  const selectCheck = (check) => setSelection({ memberId: check.memberId, initialCheck: check });

  const header = (
    <View style={styles.header}>
      <VerdictCard tool={tool} result={result} isFresh={isFresh} />
      <Slot name="verdictActions" />
      <DiagramCard
        title={t('utilisation')}
        caption={t('tapMember')}
        draw={drawRatios}
        height={definition.diagramHeight ?? 150}
        testID="diagram-ratios"
        onSelectMember={(memberId) => setSelection({ memberId })}
      />
      <GroupTable tool={tool} checks={result.checks} onSelectCheck={selectCheck} />
      <Slot name="resultSuggestions" />
      {definition.ResultSummary && <definition.ResultSummary />}
      {result.notices.map((notice, index) => (
        <Banner key={index} message={translateMessage(t, 'notice', notice)} />
      ))}
      <ResultDetails />
      <Text variant="caption" color={colors.textMuted}>
        {t('disclaimer')}
      </Text>
      <TableHeader title={t('checkTable', { total: sortedChecks.length })} trailingTitle={t('ratio')} />
    </View>
  );
  return (
    <>
      <FlatList
        data={sortedChecks}
        renderItem={({ item, index }) => (
          <CheckRow tool={tool} check={item} index={index} testID="check-row" onPress={selectCheck} />
        )}
        ListHeaderComponent={header}
        initialNumToRender={6}
        contentContainerStyle={styles.list}
      />
      {selection && <CheckSheet {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  header: { gap: spacing.md },
});
