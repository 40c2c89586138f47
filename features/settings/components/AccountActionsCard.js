import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/common/ActionSheet';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { colors } from '../../../constants/theme';
import { useSession, useSyncStatus } from '../../../hooks/useSession';
import { DeleteAccountForm } from './DeleteAccountForm';

function SignOutSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const { pendingCount } = useSyncStatus();
  const signOut = useMutation({ mutationFn: useSession().signOut });
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t(pendingCount > 0 ? 'signOut.pendingMessage' : 'signOut.message')}
      confirmLabel={t('signOut.action')}
      errorMessage={signOut.isError ? t('signOut.failed') : undefined}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    />
  );
}

export function AccountActionsCard() {
  const { t } = useTranslation('settings');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Card isFlush>
      <ListRow icon="log-out-outline" title={t('signOut.action')} onPress={() => setOpenSheet('signOut')} />
      <ListRow
        icon="trash-outline"
        title={t('deletion.action')}
        color={colors.fail}
        hasDivider
        onPress={() => setOpenSheet('deletion')}
      />
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && (
        <Sheet title={t('deletion.title')} onClose={closeSheet}>
          <DeleteAccountForm />
        </Sheet>
      )}
    </Card>
  );
}
