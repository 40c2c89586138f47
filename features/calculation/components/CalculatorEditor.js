import { Formik, useFormikContext } from 'formik';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnderlineTabs } from '../../../components/common/UnderlineTabs';
import { formatRecentDate } from '../../../utils/dates';
import { ProjectHeader } from '../../projects/components/ProjectHeader';
import { useSavedReportsAction } from '../../report/hooks/useSavedReportsAction';
import { useDraftPersistence } from '../hooks/useDraftPersistence';
import { EditorContext } from '../hooks/useEditor';
import { useProjectResult } from '../hooks/useProjectResult';
import { useRun } from '../hooks/useRun';
import { findDraftErrors } from '../services/draftValidation';
import { EditorFooter } from './EditorFooter';
import { ResultGate } from './ResultGate';
import { SaveFailedBanner } from './SaveFailedBanner';
import { STANDARD_TABS } from './standardTabs';

function EditorBody({ project, definition, slots }) {
  const { tool } = project;
  const { t, i18n } = useTranslation(tool);
  const form = useFormikContext();
  const { result, isFresh, getExplanation } = useProjectResult(project);
  const [tabId, selectTab] = useState(isFresh ? 'results' : 'inputs');
  const { saveResult, hasSaveFailed, retrySave } = useDraftPersistence(project, form);
  const { run, isRunning } = useRun({ tool, definition, values: form.values, saveResult, selectTab });
  const savedReportsAction = useSavedReportsAction(project.id);

  const tabs = definition.tabs ?? Object.values(STANDARD_TABS);
  const { Component: Tab } = tabs.find((tab) => tab.id === tabId);
  const editor = { project, tool, definition, slots, result, isFresh, getExplanation, run, isRunning, selectTab };
  const detail = isFresh
    ? formatRecentDate(project.updatedAt, t, i18n.language)
    : t(hasSaveFailed ? 'notSaved' : 'saved');

  return (
    <EditorContext value={editor}>
      <ProjectHeader project={project} detail={detail} extraActions={[savedReportsAction]} hasBorder={false} />
      <UnderlineTabs
        tabs={tabs.map(({ id }) => ({ id, label: t(`tab.${id}`) }))}
        selectedId={tabId}
        onSelect={selectTab}
      />
      {hasSaveFailed && <SaveFailedBanner onRetry={retrySave} />}
      <View style={styles.content}>
        {tabId === 'inputs' ? (
          <Tab tool={tool} definition={definition} />
        ) : (
          <ResultGate>
            <Tab />
          </ResultGate>
        )}
      </View>
      <EditorFooter tabId={tabId} />
    </EditorContext>
  );
}

/** The editor frame that every calculator shares. */
export function CalculatorEditor({ project, definition, slots }) {
  const { t } = useTranslation(project.tool);
  const [initialValues] = useState(() => JSON.parse(project.inputs));
  const validate = useCallback((values) => findDraftErrors(t, project.tool, values), [t, project.tool]);
  return (
    <Formik initialValues={initialValues} validate={validate} validateOnMount>
      <EditorBody project={project} definition={definition} slots={slots} />
    </Formik>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
