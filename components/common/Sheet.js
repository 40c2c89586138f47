import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { hideToast } from '../../hooks/useToast';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { IsInSheetContext } from './TextField';
import { Text } from './Text';

const TALL_SNAP_POINTS = ['88%'];

function Backdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.35} accessible={false} />;
}

function SheetHeader({ title, subtitle, accessory, onBack, onClose }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
      <View style={styles.titles}>
        <Text variant="label" weight={600} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color={colors.textMuted} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
      <IconButton icon="close" label={t('close')} onPress={onClose} />
    </View>
  );
}

/**
 * The one modal standard. It is open while it is mounted, so a component shows one sheet by rendering one.
 *
 * A sheet fits and scrolls its content, unless `isTall` is set: then it has a fixed height, and `children` supply
 * their own BottomSheetFlatList or BottomSheetScrollView. The content renders through a portal at the app root. It
 * cannot read a screen's context, and the state of its text fields belongs in a component inside the sheet.
 */
export function Sheet({ isTall = false, onClose, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  const header = <SheetHeader {...headerProps} onClose={onClose} />;
  useEffect(() => {
    Keyboard.dismiss();
    // A toast would cover the sheet's buttons.
    hideToast();
  }, []);

  return (
    <Overlay onBack={headerProps.onBack ?? onClose}>
      <BottomSheet
        accessible={false}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose
        topInset={insets.top + spacing.sm}
        keyboardBehavior={isTall ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        onClose={onClose}
      >
        <IsInSheetContext value>
          {isTall ? (
            <View style={[styles.tallContent, { paddingBottom: insets.bottom }]}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
              {header}
              <View style={{ paddingBottom: insets.bottom + spacing.sm }}>{children}</View>
            </BottomSheetScrollView>
          )}
        </IsInSheetContext>
      </BottomSheet>
    </Overlay>
  );
}

/** The style of a sheet's content when it is a form or text, and not rows. */
export const sheetContentStyle = { gap: spacing.md, padding: spacing.lg };

const styles = StyleSheet.create({
  background: { borderRadius: radii.card },
  tallContent: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.alternateRow,
  },
  headerWithBack: { paddingLeft: spacing.xs },
  titles: { flex: 1 },
});
