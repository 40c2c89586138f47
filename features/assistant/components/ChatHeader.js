import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/Button';
import { ScreenHeader } from '../../../components/common/Screen';
import { useEntitlement } from '../../plan/hooks/useEntitlement';
import { formatUnitsLeft } from '../../plan/services/planText';
import { DeleteThreadSheet } from './DeleteThreadSheet';

/** `thread` is absent before the first reply. */
export function ChatHeader({ thread }) {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const { entitlement } = useEntitlement();
  const [threadToDelete, setThreadToDelete] = useState(null);
  const closeSheet = () => setThreadToDelete(null);

  function leaveThread() {
    closeSheet();
    navigation.goBack();
  }

  return (
    <ScreenHeader title={t('title')} subtitle={formatUnitsLeft(t, entitlement)} onBack={navigation.goBack}>
      {thread && (
        <IconButton icon="trash-outline" label={t('deleteChat.action')} onPress={() => setThreadToDelete(thread)} />
      )}
      {threadToDelete && <DeleteThreadSheet thread={threadToDelete} onDeleted={leaveThread} onClose={closeSheet} />}
    </ScreenHeader>
  );
}
