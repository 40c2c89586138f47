import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Button, IconButton } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet, sheetContentStyle } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { useSession, useSyncStatus } from '../../../hooks/useSession';

const ICONS = {
  synced: 'cloud-done-outline',
  syncing: 'sync-outline',
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
  refused: 'alert-circle-outline',
};

function useSyncText() {
  const { t } = useTranslation('sync');
  const { state, pendingCount } = useSyncStatus();
  return {
    state,
    hasProblem: state === 'failed' || state === 'refused',
    title: t(`${state}.title`),
    pendingText: pendingCount > 0 ? t('pending', { total: pendingCount }) : undefined,
  };
}

function SyncSheet({ onClose }) {
  const { t } = useTranslation('sync');
  const { sync } = useSession();
  const { state, title, pendingText } = useSyncText();
  return (
    <Sheet title={title} subtitle={pendingText} onClose={onClose}>
      <View style={sheetContentStyle}>
        <Text color={colors.textSecondary}>{t(`${state}.message`)}</Text>
        <Button
          variant="secondary"
          icon="sync-outline"
          label={t('syncNow')}
          disabled={state === 'offline'}
          isLoading={state === 'syncing'}
          onPress={sync.syncNow}
        />
      </View>
    </Sheet>
  );
}

/** The sync status as an icon in a header. It opens the details. */
export function SyncButton({ isOnNavy = false }) {
  const { state, hasProblem, title } = useSyncText();
  const [isOpen, setIsOpen] = useState(false);
  const [normalColor, problemColor] = isOnNavy
    ? [colors.onNavyMuted, colors.warningBorder]
    : [colors.textMuted, colors.warning];
  return (
    <>
      <IconButton
        icon={ICONS[state]}
        label={title}
        color={hasProblem ? problemColor : normalColor}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The sync status as a row of a card. It opens the details. */
export function SyncRow() {
  const { state, title, pendingText } = useSyncText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={ICONS[state]}
        title={title}
        subtitle={pendingText}
        hasDivider
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Says in words that the phone is offline, and nothing otherwise. */
export function OfflineBanner() {
  const { t } = useTranslation('sync');
  const { state } = useSyncStatus();
  if (state !== 'offline') return null;
  return (
    <Banner
      icon={ICONS.offline}
      message={t('offline.banner')}
      style={{ marginHorizontal: spacing.lg, marginTop: spacing.md }}
    />
  );
}
