import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ConfirmSheet } from '../../../components/common/ActionSheet';
import { Sheet } from '../../../components/common/Sheet';
import { useDatabase } from '../../../hooks/useRecords';
import { showToast } from '../../../hooks/useToast';
import { deleteProject, duplicateProject, keepConflictingCopy, renameProject } from '../services/projectRepository';
import { ProjectNameForm } from './ProjectNameForm';

/** Offers `extraActions`, then rename, duplicate and delete. `onDeleted` is optional. */
export function ProjectActionsSheet({ project, extraActions = [], onDeleted, onClose }) {
  const { t } = useTranslation('projects');
  const database = useDatabase();
  const [step, setStep] = useState('menu');
  const duplication = useMutation({
    mutationFn: () => duplicateProject(database, project.id, t('copySuffix')),
    onSuccess: () => showToast({ message: t('duplicated') }),
    onError: () => showToast({ message: t('saveFailed') }),
    onSettled: onClose,
  });
  const conflictResolution = useMutation({
    mutationFn: () => keepConflictingCopy(database, project.id),
    onError: () => showToast({ message: t('saveFailed') }),
    onSettled: onClose,
  });
  const deletion = useMutation({
    mutationFn: () => deleteProject(database, project.id),
    onSuccess: () => {
      onClose();
      onDeleted?.();
    },
  });

  if (step === 'rename') {
    return (
      <Sheet title={t('rename')} onClose={onClose}>
        <ProjectNameForm
          initialName={project.name}
          submitLabel={t('save')}
          onSubmit={(name) => renameProject(database, project.id, name).then(onClose)}
        />
      </Sheet>
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmSheet
        title={t('deleteTitle')}
        message={t('deleteMessage', { name: project.name })}
        confirmLabel={t('delete')}
        errorMessage={deletion.isError ? t('saveFailed') : undefined}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={onClose}
      />
    );
  }
  const actions = [
    ...(project.conflictOf
      ? [{ icon: 'git-branch-outline', label: t('conflict.keep'), onPress: () => conflictResolution.mutate() }]
      : []),
    ...extraActions,
    { icon: 'create-outline', label: t('rename'), onPress: () => setStep('rename') },
    {
      icon: 'copy-outline',
      label: t('duplicate'),
      disabled: duplication.isPending,
      onPress: () => duplication.mutate(),
    },
    { icon: 'trash-outline', label: t('delete'), isDestructive: true, onPress: () => setStep('delete') },
  ];
  return (
    <ActionSheet
      title={project.name}
      subtitle={t(project.conflictOf ? 'conflict.message' : `tool.${project.tool}.name`)}
      actions={actions}
      onClose={onClose}
    />
  );
}
