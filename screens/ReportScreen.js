import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { QueryState } from '../components/common/QueryState';
import { Screen, ScreenHeader } from '../components/common/Screen';
import { ReportWorkspace } from '../features/report/components/ReportWorkspace';
import { useLinkedChapters } from '../features/report/hooks/useReport';

/** Previews and exports the report of `route.params.projectId`. The optional `tabId` selects the first tab. */
export function ReportScreen({ navigation, route }) {
  const { projectId, tabId } = route.params;
  const { t } = useTranslation('report');
  const query = useLinkedChapters(projectId);
  const project = query.data?.find((chapter) => chapter.project.id === projectId)?.project;

  function renderContent(linkedChapters) {
    if (project) return <ReportWorkspace project={project} linkedChapters={linkedChapters} initialTabId={tabId} />;
    return (
      <EmptyState
        icon="folder-open-outline"
        title={t('projects:missing.title')}
        message={t('projects:missing.message')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={project?.name} hasBorder={!project} onBack={navigation.goBack} />
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
}
