import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { ScreenFooter } from '../../../components/common/Screen';
import { UnderlineTabs } from '../../../components/common/UnderlineTabs';
import { spacing } from '../../../constants/theme';
import { useReportExport } from '../hooks/useReport';
import { selectChapters } from '../services/reportChapters';
import { OptionsTab } from './OptionsTab';
import { PreviewTab } from './PreviewTab';
import { SavedReportsTab } from './SavedReportsTab';

const TAB_IDS = ['preview', 'options', 'saved'];

export function ReportWorkspace({ project, linkedChapters, initialTabId = 'preview' }) {
  const { t, i18n } = useTranslation('report');
  const [tabId, selectTab] = useState(initialTabId);
  const [options, setOptions] = useState({ language: i18n.language, detail: 'full', isCombined: false });
  const changeOptions = (changes) => setOptions({ ...options, ...changes });
  const chapters = selectChapters(linkedChapters, project.id, options);
  const isStale = chapters.some((chapter) => chapter.isStale);
  const exporting = useReportExport(project.id, options);

  function getButtonProps(destination) {
    return {
      disabled: isStale || exporting.isPending,
      isLoading: exporting.isPending && exporting.variables === destination,
      onPress: () => exporting.mutate(destination, { onSuccess: () => selectTab('saved') }),
      style: styles.action,
    };
  }

  return (
    <>
      <UnderlineTabs
        tabs={TAB_IDS.map((id) => ({ id, label: t(`tab.${id}`) }))}
        selectedId={tabId}
        onSelect={selectTab}
      />
      {isStale && tabId !== 'preview' && <Banner tone="warning" message={t('outOfDate')} style={styles.banner} />}
      {exporting.isError && !isStale && (
        <Banner
          tone="error"
          message={t('exportFailed')}
          actionLabel={t('retry')}
          onAction={getButtonProps(exporting.variables).onPress}
          style={styles.banner}
        />
      )}
      <View style={styles.content}>
        {tabId === 'preview' && (
          <PreviewTab
            project={project}
            chapters={chapters}
            linkedProjects={linkedChapters.map((chapter) => chapter.project).filter(({ id }) => id !== project.id)}
            options={options}
            onChangeOptions={changeOptions}
            onEditOptions={() => selectTab('options')}
          />
        )}
        {tabId === 'options' && <OptionsTab project={project} options={options} onChangeOptions={changeOptions} />}
        {tabId === 'saved' && <SavedReportsTab projectId={project.id} />}
      </View>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('share')}
          testID="share-report"
          {...getButtonProps('share')}
        />
        <Button icon="download-outline" label={t('export')} testID="export-report" {...getButtonProps('open')} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  action: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
