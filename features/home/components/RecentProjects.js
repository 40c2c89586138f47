import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { QueryState } from '../../../components/common/QueryState';
import { Text } from '../../../components/common/Text';
import { colors } from '../../../constants/theme';
import { useRecordList } from '../../../hooks/useRecords';
import { ProjectActionsSheet } from '../../projects/components/ProjectActionsSheet';
import { ProjectRow } from '../../projects/components/ProjectRow';

const RECENT_PROJECT_COUNT = 4;

export function RecentProjects({ onOpen, onShowAll }) {
  const { t } = useTranslation('projects');
  const query = useRecordList('projects');
  const [menuProject, setMenuProject] = useState(null);

  function renderProjects(projects) {
    if (projects.length === 0)
      return <ListRow icon="folder-open-outline" title={t('noRecent')} subtitle={t('noRecentMessage')} />;
    return projects
      .slice(0, RECENT_PROJECT_COUNT)
      .map((project, index) => (
        <ProjectRow
          key={project.id}
          project={project}
          hasDivider={index > 0}
          onOpen={onOpen}
          onShowActions={setMenuProject}
        />
      ));
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="smallLabel" color={colors.textSecondary} role="heading">
          {t('recent')}
        </Text>
        <Button variant="link" label={t('showAll')} onPress={onShowAll} />
      </View>
      <Card isFlush>
        <QueryState query={query}>{renderProjects}</QueryState>
      </Card>
      {menuProject && <ProjectActionsSheet project={menuProject} onClose={() => setMenuProject(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
