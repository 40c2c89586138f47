import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useRecords';
import { showToast } from '../../../hooks/useToast';

/** Returns a function that runs `task(database)` after any earlier task, and reports a failure in a toast. */
export function useWrite() {
  const { t } = useTranslation();
  const database = useDatabase();
  return useMutation({
    scope: { id: 'boq' },
    mutationFn: (task) => task(database),
    onError: () => showToast({ message: t('saveFailed') }),
  }).mutate;
}
