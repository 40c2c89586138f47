import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { Spinner } from '../../../components/common/Spinner';
import { spacing } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { formatCost } from '../../plan/services/planText';
import { pickDrawing } from '../services/pickDrawing';

const SOURCE_ICONS = { files: 'document-outline', photos: 'images-outline', camera: 'camera-outline' };

/** Stays open after a refusal, so that the user can choose another file or source. */
export function DrawingSourceSheet({ onPicked, onClose }) {
  const { t } = useTranslation('drawing');
  const services = useServices();
  const picking = useMutation({ mutationFn: (source) => pickDrawing(services, source, t('photoName')) });
  const reason = picking.error?.reason;
  const cost = formatCost(t, 'boqFromDrawing');

  return (
    <Sheet title={t('title')} subtitle={t('limits', { cost })} onClose={onClose}>
      {picking.isError && (
        <Banner
          tone="error"
          message={t([`error.${reason}`, 'error.pickFailed'])}
          actionLabel={reason === 'cameraDenied' ? t('openSettings') : undefined}
          onAction={() => Linking.openSettings()}
          style={styles.banner}
        />
      )}
      {Object.entries(SOURCE_ICONS).map(([source, icon], index) => (
        <ListRow
          key={source}
          icon={icon}
          title={t(`source.${source}.title`)}
          subtitle={t(`source.${source}.hint`)}
          trailing={picking.isPending && picking.variables === source && <Spinner />}
          hasDivider={index > 0}
          disabled={picking.isPending}
          onPress={() => picking.mutate(source, { onSuccess: (drawing) => drawing && onPicked(drawing) })}
          style={styles.row}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  row: { paddingHorizontal: spacing.lg },
});
