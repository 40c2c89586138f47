import { CALCULATOR_TOOLS } from '@saoek/engine';
import { getRatioStatus, UNBOUNDED_RATIO } from '@saoek/engine/checks.js';
import { formatRatio } from '@saoek/engine/utils/format.js';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { EstimateBadge } from '../../boq/components/EstimateBadge';
import { getProjectStatus } from '../services/projectRepository';

export function ProjectStatusBadge({ project }) {
  const { t } = useTranslation('projects');
  if (project.tool === 'boq') return <EstimateBadge projectId={project.id} />;
  if (!CALCULATOR_TOOLS.includes(project.tool)) return null;
  const status = getProjectStatus(project);
  if (status !== 'calculated')
    return <Badge status={status === 'stale' ? 'stale' : 'neutral'} label={t(`status.${status}`)} />;

  const ratioStatus = getRatioStatus(project.maxRatio);
  const verdict = t(ratioStatus === 'fail' ? 'fail' : 'pass');
  return (
    <Badge
      status={ratioStatus}
      label={project.maxRatio >= UNBOUNDED_RATIO ? verdict : `${verdict} ${formatRatio(project.maxRatio)}`}
    />
  );
}
