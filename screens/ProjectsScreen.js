import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { QueryState } from '../components/common/QueryState';
import { Screen, ScreenHeader } from '../components/common/Screen';
import { UnderlineTabs } from '../components/common/UnderlineTabs';
import { spacing, TOUCH_TARGET } from '../constants/theme';
import { TEMPLATE_TOOL, TOOLS } from '../constants/tools';
import { NewProjectSheet } from '../features/projects/components/NewProjectSheet';
import { ProjectList } from '../features/projects/components/ProjectList';
import { OfflineBanner, SyncButton } from '../features/sync/components/SyncStatus';
import { useRecordList } from '../hooks/useRecords';

const ALL_TOOLS = 'all';

export function ProjectsScreen({ navigation, route }) {
  const { t } = useTranslation('projects');
  const tool = route.params?.tool;
  const query = useRecordList('projects');
  const [isCreating, setIsCreating] = useState(false);
  const openProject = useCallback((projectId) => navigation.navigate('Project', { projectId }), [navigation]);
  const tabs = [{ id: ALL_TOOLS, label: t('allTools') }, ...TOOLS.map((id) => ({ id, label: t(`tool.${id}.name`) }))];

  function openTemplate() {
    setIsCreating(false);
    navigation.navigate('Template');
  }

  function startProject() {
    if (tool === TEMPLATE_TOOL) openTemplate();
    else setIsCreating(true);
  }

  function openNewProject(projectId) {
    setIsCreating(false);
    openProject(projectId);
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} hasBorder={false}>
        <SyncButton />
        <Button
          variant="dark"
          icon="add"
          label={t('newProject')}
          onPress={startProject}
          style={{ minHeight: TOUCH_TARGET, marginRight: spacing.md }}
        />
      </ScreenHeader>
      <UnderlineTabs
        tabs={tabs}
        selectedId={tool ?? ALL_TOOLS}
        onSelect={(id) => navigation.setParams({ tool: id === ALL_TOOLS ? undefined : id })}
      />
      <OfflineBanner />
      <QueryState query={query}>
        {(projects) => <ProjectList projects={projects} tool={tool} onOpen={openProject} onCreate={startProject} />}
      </QueryState>
      {isCreating && (
        <NewProjectSheet
          initialTool={tool}
          projects={query.data ?? []}
          onOpenTemplate={openTemplate}
          onCreated={openNewProject}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
