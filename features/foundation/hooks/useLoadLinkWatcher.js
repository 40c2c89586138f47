import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useRecords';
import { showToast } from '../../../hooks/useToast';
import { watchLoadLinks } from '../services/loadLink';

/** Keeps the status of linked foundations true for as long as the calling component is mounted. */
export function useLoadLinkWatcher() {
  const { t } = useTranslation('foundation');
  const database = useDatabase();
  useEffect(() => watchLoadLinks(database, () => showToast({ message: t('link.watchFailed') })), [database, t]);
}
