import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EmptyState, NoMatchesState } from '../../../components/common/EmptyState';
import { Text } from '../../../components/common/Text';
import { SearchField } from '../../../components/common/TextField';
import { ToolIcon } from '../../../components/common/ToolIcon';
import { colors, radii, spacing } from '../../../constants/theme';
import { filterByQuery } from '../../../utils/search';
import { ProjectActionsSheet } from './ProjectActionsSheet';
import { ProjectRow } from './ProjectRow';

/** The searchable list of the projects of `tool`, or of every tool if it is undefined. */
export function ProjectList({ projects, tool, onOpen, onCreate }) {
  const { t } = useTranslation('projects');
  const [query, setQuery] = useState('');
  const [menuProject, setMenuProject] = useState(null);
  const toolProjects = projects.filter((project) => !tool || project.tool === tool);
  const matches = filterByQuery(toolProjects, query, (project) => `${project.name} ${project.site} ${project.owner}`);

  if (toolProjects.length === 0) {
    return (
      <EmptyState
        illustration={<ToolIcon tool={tool ?? 'truss'} width={56} />}
        title={t('empty')}
        message={tool ? t(`tool.${tool}.description`) : t('emptyMessage')}
      >
        <Button variant="dark" icon="add" label={t('createFirst')} onPress={onCreate} />
      </EmptyState>
    );
  }
  const hint = (
    <Text variant="caption" color={colors.textMuted} align="center" style={styles.hint}>
      {t('longPressHint')}
    </Text>
  );
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('searchProjects')} style={styles.search} />
      <FlatList
        data={matches}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => (
          <ProjectRow project={item} onOpen={onOpen} onShowActions={setMenuProject} style={styles.row} />
        )}
        ListEmptyComponent={<NoMatchesState />}
        ListFooterComponent={matches.length > 0 ? hint : null}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {menuProject && <ProjectActionsSheet project={menuProject} onClose={() => setMenuProject(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card, backgroundColor: colors.card },
  hint: { paddingTop: spacing.sm },
});
