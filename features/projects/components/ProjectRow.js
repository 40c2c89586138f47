import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { ToolIcon } from '../../../components/common/ToolIcon';
import { colors } from '../../../constants/theme';
import { formatRecentDate } from '../../../utils/dates';
import { ProjectStatusBadge } from './ProjectStatusBadge';

/** A long press, or the screen reader's action, calls `onShowActions(project)`. */
export const ProjectRow = memo(function ProjectRow({ project, onOpen, onShowActions, ...rowProps }) {
  const { t, i18n } = useTranslation('projects');
  const kind = t(project.conflictOf ? 'conflict.label' : `tool.${project.tool}.name`);
  return (
    <ListRow
      leading={<ToolIcon tool={project.tool} width={34} />}
      title={project.name}
      subtitle={`${kind} · ${formatRecentDate(project.updatedAt, t, i18n.language)}`}
      subtitleColor={project.conflictOf ? colors.warning : undefined}
      trailing={<ProjectStatusBadge project={project} />}
      onPress={() => onOpen(project.id)}
      onLongPress={() => onShowActions(project)}
      accessibilityActions={[{ name: 'longpress', label: t('actions') }]}
      onAccessibilityAction={() => onShowActions(project)}
      {...rowProps}
    />
  );
});
