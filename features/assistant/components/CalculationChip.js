import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Sheet } from '../../../components/common/Sheet';
import { ProjectOptionRow } from '../../projects/components/ProjectOptionRow';
import { ContextChip } from './ContextChip';

/** Attaches one of the calculated `projects`, or detaches `project`. `onChange` receives its id or null. */
export function CalculationChip({ project, projects, onChange }) {
  const { t } = useTranslation('assistant');
  const [isPicking, setIsPicking] = useState(false);

  function attachProject(projectId) {
    setIsPicking(false);
    onChange(projectId);
  }

  if (project) {
    return (
      <ContextChip
        isActive
        icon="calculator-outline"
        trailingIcon="close"
        label={project.name}
        aria-label={t('attach.remove', { name: project.name })}
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <>
      <ContextChip icon="add" label={t('attach.chip')} testID="attach-calculation" onPress={() => setIsPicking(true)} />
      {isPicking && (
        <Sheet isTall title={t('attach.title')} subtitle={t('attach.subtitle')} onClose={() => setIsPicking(false)}>
          <BottomSheetFlatList
            data={projects}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
              <ProjectOptionRow
                project={item}
                testID="calculation-option"
                hasDivider={index > 0}
                onPress={() => attachProject(item.id)}
              />
            )}
            ListEmptyComponent={
              <EmptyState icon="calculator-outline" title={t('attach.emptyTitle')} message={t('attach.emptyMessage')} />
            }
          />
        </Sheet>
      )}
    </>
  );
}
