import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/** Shows the loading or error state of a react-query `query`, or else `children(data)`. */
export function QueryState({ query, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Spinner aria-label={t('loading')} style={styles.loading} />;
  return (
    <EmptyState icon="alert-circle-outline" title={t('loadFailed.title')} message={t('loadFailed.message')}>
      <Button variant="secondary" icon="refresh-outline" label={t('retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: spacing.xxl },
});
