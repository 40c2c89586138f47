import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../../components/common/Banner';
import { Button } from '../../../../components/common/Button';
import { QueryState } from '../../../../components/common/QueryState';
import { OptionSheet, PickerField } from '../../../../components/common/SelectField';
import { Sheet, sheetContentStyle } from '../../../../components/common/Sheet';
import { SwitchField } from '../../../../components/common/SwitchField';
import { Text } from '../../../../components/common/Text';
import { colors } from '../../../../constants/theme';
import { useDatabase } from '../../../../hooks/useRecords';
import { createEstimate } from '../../services/createEstimate';
import { addSources, findEstimateOfSources, loadSource } from '../../services/sourceRepository';

const NEW_ESTIMATE = 'new';

async function loadChoices(database, sourceId) {
  const source = await loadSource(database, sourceId);
  const structure = source.linkedId ? await loadSource(database, source.linkedId) : null;
  return {
    source,
    structure,
    estimates: await database.projects.list({ tool: 'boq' }),
    suggestedId: await findEstimateOfSources(database, [source, structure].filter(Boolean)),
  };
}

/**
 * Adds the quantities of the project `sourceId` to the estimate `estimateId` or, without one, to an estimate that the
 * user chooses. `onAdded` receives the estimate's id.
 */
export function AddSourceSheet({ sourceId, estimateId, onAdded, onBack, onClose }) {
  const { t } = useTranslation('boq');
  const database = useDatabase();
  const query = useQuery({
    queryKey: ['sourceChoices', sourceId],
    queryFn: () => loadChoices(database, sourceId),
    gcTime: 0,
  });
  const [chosenId, chooseId] = useState(estimateId);
  const [isChoosing, setIsChoosing] = useState(false);
  const [includesStructure, setIncludesStructure] = useState(true);

  const { source, structure, estimates = [], suggestedId } = query.data ?? {};
  const targetId = chosenId ?? suggestedId ?? NEW_ESTIMATE;
  const sources = [includesStructure && structure, source].filter(Boolean);
  const options = [
    { value: NEW_ESTIMATE, label: t('add.newEstimate') },
    ...estimates.map(({ id, name }) => ({ value: id, label: name })),
  ];

  const addition = useMutation({
    async mutationFn() {
      const projectId =
        targetId === NEW_ESTIMATE
          ? await createEstimate(database, t('add.estimateName', { name: sources[0].name }))
          : targetId;
      // A retry after a failed write then goes to the same estimate.
      chooseId(projectId);
      await addSources(database, t, projectId, sources);
      return projectId;
    },
    onSuccess: onAdded,
  });

  function chooseEstimate(id) {
    chooseId(id);
    setIsChoosing(false);
  }

  if (isChoosing) {
    return (
      <OptionSheet
        title={t('add.target')}
        options={options}
        value={targetId}
        onSelect={chooseEstimate}
        onClose={() => setIsChoosing(false)}
      />
    );
  }
  const renderForm = () => (
    <View style={sheetContentStyle}>
      <Text color={colors.textSecondary}>{t('add.message')}</Text>
      {!estimateId && (
        <PickerField
          label={t('add.target')}
          valueLabel={options.find((option) => option.value === targetId)?.label ?? ''}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {structure && (
        <SwitchField
          label={t('add.includeStructure', { name: structure.name })}
          value={includesStructure}
          onChange={setIncludesStructure}
        />
      )}
      {sources
        .filter(({ problem }) => problem)
        .map(({ id, name, problem }) => (
          <Banner key={id} tone="warning" message={t(`source.${problem}`, { name })} />
        ))}
      {addition.isError && <Banner tone="error" message={t('saveFailed')} />}
      <Button
        label={t('add.confirm')}
        testID="boq-confirm-add"
        disabled={sources.some(({ problem }) => problem === 'invalidInputs')}
        isLoading={addition.isPending}
        onPress={() => addition.mutate()}
      />
    </View>
  );
  return (
    <Sheet title={t('addToBoq')} subtitle={source?.name} onBack={onBack} onClose={onClose}>
      <QueryState query={query}>{renderForm}</QueryState>
    </Sheet>
  );
}
