import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { useRecord } from '../../../hooks/useRecords';
import { useEstimate, useItems } from '../hooks/useEstimate';
import { formatBaht } from '../services/boqText';

function LoadedBadge({ project, items }) {
  const { t } = useTranslation('boq');
  const { bill, isOutdated, sourcesQuery } = useEstimate(project, items);
  if (sourcesQuery.isPending) return null;
  if (isOutdated) return <Badge status="stale" label={t('projects:status.stale')} />;
  if (bill.itemCount === 0) return <Badge label={t('projects:status.draft')} />;
  const total = formatBaht(bill.total);
  return <Badge status="info" label={bill.unpricedCount > 0 ? t('totalAtLeast', { total }) : total} />;
}

/** The state of an estimate in a list of projects: its total, or that a source has changed. */
export function EstimateBadge({ projectId }) {
  const project = useRecord('projects', projectId).data;
  const items = useItems(projectId).data;
  return project && items ? <LoadedBadge project={project} items={items} /> : null;
}
