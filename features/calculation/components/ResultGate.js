import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { EmptyState } from '../../../components/common/EmptyState';
import { spacing } from '../../../constants/theme';
import { useEditor } from '../hooks/useEditor';

/** Renders `children` only when there is a result, under a banner if it is stale. */
export function ResultGate({ children }) {
  const { project, tool, result, isFresh, run } = useEditor();
  const { t } = useTranslation(tool);
  if (!result) {
    const isOutdated = project.result !== null;
    return (
      <EmptyState
        icon="calculator-outline"
        title={t(isOutdated ? 'outOfDate' : 'noResult')}
        message={t(isOutdated ? 'engineUpdated' : 'noResultMessage')}
      />
    );
  }
  return (
    <>
      {!isFresh && (
        <Banner
          tone="warning"
          message={t('outOfDate')}
          actionLabel={t('runAgain')}
          onAction={() => run()}
          style={styles.banner}
        />
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
