import { useMutation } from '@tanstack/react-query';
import { getRatioStatus } from '@saoek/engine/checks.js';
import { formatFixed, formatRatio } from '@saoek/engine/utils/format.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { useDatabase, useRecord } from '../../../hooks/useRecords';
import { showToast } from '../../../hooks/useToast';
import { SearchStatus } from '../../autoSize/components/SearchStatus';
import { useSearchTask } from '../../autoSize/hooks/useSearchTask';
import { compareGroups, hasChanges } from '../../autoSize/services/sizingChanges';
import { describeSizingFailure } from '../../autoSize/services/sizingText';
import { getTotalMass } from '../../calculation/services/totalMass';
import { getProjectStatus, saveProjectResult } from '../../projects/services/projectRepository';

function ProposalCard({ tool, before, after, onApply }) {
  const { t } = useTranslation(tool);
  const changes = compareGroups(before, after).filter((change) => change.isChanged);
  const savedMass = getTotalMass(before) - getTotalMass(after);
  const mass = formatFixed(Math.abs(savedMass), 0);
  return (
    <Card testID="proposal">
      <View style={styles.heading}>
        <Text variant="label" style={styles.title}>
          {t(savedMass >= 0 ? 'assistant:proposal.saves' : 'assistant:proposal.adds', { mass })}
        </Text>
        <Badge status={getRatioStatus(after.maxRatio)} label={formatRatio(after.maxRatio)} />
      </View>
      <View>
        {changes.map((change) => (
          <Text key={change.groupId} variant="small">{`${t(`group.${change.groupId}`)}: ${change.after.section}`}</Text>
        ))}
      </View>
      <Text variant="caption" color={colors.textMuted}>
        {t('assistant:proposal.recalculated')}
      </Text>
      <Button variant="secondary" label={t('assistant:proposal.apply')} testID="apply-proposal" onPress={onApply} />
    </Card>
  );
}

function ProposalSearch({ project, onApply }) {
  const { tool } = project;
  const { t } = useTranslation(tool);
  const before = useMemo(() => JSON.parse(project.result), [project.result]);
  const task = useSearchTask((search) => search(tool, before.inputs));

  function renderOutcome({ result, meetsLimits }) {
    if (!meetsLimits) return <Banner tone="warning" message={describeSizingFailure(t, tool, result)} />;
    if (!hasChanges(before, result)) {
      return <Banner icon="checkmark-circle-outline" message={t('autoSize:alreadyLightest')} />;
    }
    return <ProposalCard tool={tool} before={before} after={result} onApply={() => onApply(before, result)} />;
  }

  return (
    <SearchStatus task={task} title={t('autoSize:searching')}>
      {renderOutcome}
    </SearchStatus>
  );
}

/** Searches on this phone from the project's current inputs, so nothing in it comes from the model. */
export function Proposal({ projectId, shouldAutoStart }) {
  const { t } = useTranslation('assistant');
  const database = useDatabase();
  const project = useRecord('projects', projectId).data;
  const [isRequested, setIsRequested] = useState(shouldAutoStart);
  const [applied, setApplied] = useState(null);
  const saving = useMutation({
    mutationFn: (result) => saveProjectResult(database, projectId, result),
    onError: () => showToast({ message: t('saveFailed') }),
  });

  function applyResult(before, after) {
    setApplied({ before, inputs: JSON.stringify(after.inputs) });
    saving.mutate(after);
  }

  if (!project) return null;
  if (getProjectStatus(project) !== 'calculated') return <Banner message={t('proposal.stale')} />;
  if (project.inputs === applied?.inputs) {
    return (
      <Banner
        icon="checkmark-circle-outline"
        message={t('autoSize:applied')}
        actionLabel={t('undo')}
        onAction={() => saving.mutate(applied.before)}
      />
    );
  }
  if (!isRequested) {
    return (
      <Button
        variant="secondary"
        icon="flash-outline"
        label={t('proposal.find')}
        onPress={() => setIsRequested(true)}
      />
    );
  }
  return <ProposalSearch key={project.inputs} project={project} onApply={applyResult} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
