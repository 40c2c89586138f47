import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components/common/EmptyState';
import { QueryState } from '../../../../components/common/QueryState';
import { OptionSheet } from '../../../../components/common/SelectField';
import { Sheet } from '../../../../components/common/Sheet';
import { ToolIcon } from '../../../../components/common/ToolIcon';
import { useListQuery } from '../../../../hooks/useRecords';
import { listCalculatedProjects } from '../../../projects/services/projectRepository';
import { AddSourceSheet } from './AddSourceSheet';

/** Asks for a calculated project, and adds it to the estimate `estimateId`. */
export function SourcePickerSheet({ estimateId, onClose }) {
  const { t } = useTranslation('boq');
  const query = useListQuery('projects', 'calculated', listCalculatedProjects);
  const [sourceId, selectSource] = useState(null);
  if (sourceId) {
    return (
      <AddSourceSheet
        sourceId={sourceId}
        estimateId={estimateId}
        onAdded={onClose}
        onBack={() => selectSource(null)}
        onClose={onClose}
      />
    );
  }

  const options = (query.data ?? []).map(({ id, name, tool }) => ({
    value: id,
    label: name,
    description: t(`tool.${tool}.name`),
    leading: <ToolIcon tool={tool} width={34} />,
  }));
  if (options.length > 0)
    return <OptionSheet title={t('addFromCalculation')} options={options} onSelect={selectSource} onClose={onClose} />;
  return (
    <Sheet title={t('addFromCalculation')} onClose={onClose}>
      <QueryState query={query}>
        {() => <EmptyState icon="calculator-outline" title={t('noSources.title')} message={t('noSources.message')} />}
      </QueryState>
    </Sheet>
  );
}
