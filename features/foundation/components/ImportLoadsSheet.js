import { trussColumnsSchema } from '@saoek/engine/calculators/foundation/inputs.js';
import { SOURCE_TOOLS } from '@saoek/engine/calculators/foundation/sourceLoads.js';
import { getConcreteColumnWeight, getDefaultTrussColumns } from '@saoek/engine/calculators/foundation/trussColumns.js';
import { useMutation } from '@tanstack/react-query';
import { Formik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryState } from '../../../components/common/QueryState';
import { Sheet, sheetContentStyle } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { useDatabase, useRecordList } from '../../../hooks/useRecords';
import { yieldToUi } from '../../../utils/scheduling';
import { FieldGrid } from '../../calculation/components/form/InputForm';
import { findFormErrors } from '../../calculation/services/draftValidation';
import { translateMessage } from '../../calculation/services/resultText';
import { ProjectOptionRow } from '../../projects/components/ProjectOptionRow';
import { describeLinkError, linkToSource, readSourceInputs } from '../services/loadLink';

const COLUMN_FIELDS = [
  {
    name: 'size',
    labelKey: 'field.trussColumnSize',
    type: 'number',
    unit: 'mm',
    getLinkedValues: (size) => (typeof size === 'number' ? { weight: getConcreteColumnWeight(size) } : {}),
  },
  { name: 'weight', labelKey: 'field.trussColumnWeight', type: 'number', unit: 'kN/m' },
  { name: 'hasWalls', type: 'switch', isWide: true },
];

function TrussColumnsForm({ initialColumns, isImporting, onSubmit }) {
  const { t } = useTranslation('foundation');
  const validate = (values) => findFormErrors(t, trussColumnsSchema, values);
  return (
    <Formik initialValues={initialColumns} validate={validate} onSubmit={(columns) => onSubmit(columns)}>
      {({ submitForm }) => (
        <View style={sheetContentStyle}>
          <Text variant="small" color={colors.textSecondary}>
            {t('import.columnsNote')}
          </Text>
          <FieldGrid tool="foundation" fields={COLUMN_FIELDS} />
          <Button label={t('import.title')} testID="confirm-import" isLoading={isImporting} onPress={submitForm} />
        </View>
      )}
    </Formik>
  );
}

function SourceList({ projects, disabled, onSelect }) {
  const { t } = useTranslation('foundation');
  const sources = projects.filter((project) => SOURCE_TOOLS.includes(project.tool));
  if (sources.length === 0)
    return <EmptyState icon="download-outline" title={t('import.emptyTitle')} message={t('import.emptyMessage')} />;
  return sources.map((project, index) => (
    <ProjectOptionRow
      key={project.id}
      project={project}
      hasDivider={index > 0}
      disabled={disabled}
      onPress={() => onSelect(project.id)}
      style={styles.row}
    />
  ));
}

/** Asks for the source, and for the columns under a truss, then calls `onImported` with the linked `inputs`. */
export function ImportLoadsSheet({ inputs, onImported, onClose }) {
  const { t } = useTranslation('foundation');
  const database = useDatabase();
  const projectsQuery = useRecordList('projects');
  const [truss, setTruss] = useState(null);

  async function importSource({ projectId, columns }) {
    const source = await database.projects.get(projectId);
    const sourceInputs = readSourceInputs(source);
    if (source.tool === 'truss' && sourceInputs && !columns) {
      const linkedColumns = inputs.link?.projectId === projectId && inputs.link.columns;
      setTruss({ projectId, name: source.name, columns: linkedColumns || getDefaultTrussColumns(sourceInputs) });
      return;
    }
    await yieldToUi();
    onImported(linkToSource(inputs, source, columns));
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: importSource });
  return (
    <Sheet
      title={t(truss ? 'import.columnsTitle' : 'import.title')}
      subtitle={truss?.name ?? t('import.subtitle')}
      onBack={truss ? () => setTruss(null) : undefined}
      onClose={onClose}
    >
      {error && (
        <Banner tone="error" message={translateMessage(t, '', describeLinkError(error))} style={styles.banner} />
      )}
      {truss ? (
        <TrussColumnsForm
          initialColumns={truss.columns}
          isImporting={isPending}
          onSubmit={(columns) => mutate({ projectId: truss.projectId, columns })}
        />
      ) : (
        <QueryState query={projectsQuery}>
          {(projects) => (
            <SourceList projects={projects} disabled={isPending} onSelect={(projectId) => mutate({ projectId })} />
          )}
        </QueryState>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
