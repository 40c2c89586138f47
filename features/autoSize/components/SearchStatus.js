import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Spinner } from '../../../components/common/Spinner';

/** Shows the progress, failure or cancellation of a `useSearchTask` task, or else `children(data)`. */
export function SearchStatus({ task, title, children }) {
  const { t } = useTranslation('autoSize');
  if (task.isSearching) {
    const { roundCount = 0, isPassing } = task.progress ?? {};
    return (
      <Card isFlush>
        <ListRow
          leading={<Spinner />}
          title={title}
          subtitle={t(isPassing ? 'progressPassing' : 'progressFailing', { round: roundCount + 1 })}
          trailing={<Button variant="link" label={t('cancel')} onPress={task.cancel} />}
          aria-live="polite"
        />
      </Card>
    );
  }
  if (task.data) return children(task.data);
  return (
    <Banner
      tone={task.isError ? 'error' : 'info'}
      message={t(task.isError ? 'searchFailed' : 'cancelled')}
      actionLabel={t('retry')}
      onAction={task.restart}
    />
  );
}
