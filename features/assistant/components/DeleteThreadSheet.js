import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/common/ActionSheet';
import { useDatabase } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { deleteThread } from '../services/chatRepository';

export function DeleteThreadSheet({ thread, onDeleted, onClose }) {
  const { t } = useTranslation('assistant');
  const { functions } = useServices();
  const database = useDatabase();
  const deletion = useMutation({ mutationFn: () => deleteThread({ functions, database }, thread.id) });
  return (
    <ConfirmSheet
      title={t('deleteChat.title')}
      message={t('deleteChat.message', { title: thread.title })}
      confirmLabel={t('delete')}
      errorMessage={deletion.isError ? t('deleteChat.failed') : undefined}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
      onClose={onClose}
    />
  );
}
