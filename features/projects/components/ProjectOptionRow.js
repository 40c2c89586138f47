import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { ToolIcon } from '../../../components/common/ToolIcon';
import { ProjectStatusBadge } from './ProjectStatusBadge';

/** A project in a picker. `rowProps` are those of `ListRow`. */
export function ProjectOptionRow({ project, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<ToolIcon tool={project.tool} width={34} />}
      title={project.name}
      subtitle={t(`tool.${project.tool}.name`)}
      trailing={<ProjectStatusBadge project={project} />}
      {...rowProps}
    />
  );
}
