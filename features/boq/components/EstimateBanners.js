import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useDatabase } from '../../../hooks/useRecords';
import { showToast } from '../../../hooks/useToast';
import { yieldToUi } from '../../../utils/scheduling';
import { useWrite } from '../hooks/useWrite';
import { markItemsReviewed } from '../services/itemRepository';
import { refreshSources } from '../services/sourceRepository';

/** What needs the user's attention before the estimate is sent. `style` applies to each banner. */
export function EstimateBanners({ estimate, style }) {
  const { t } = useTranslation('boq');
  const navigation = useNavigation();
  const database = useDatabase();
  const write = useWrite();
  const { project, items, bill, sourcesQuery, sources, changedSources } = estimate;

  const refresh = useMutation({
    async mutationFn() {
      await yieldToUi();
      await refreshSources(database, t, project.id, changedSources);
    },
    onSuccess: () => showToast({ message: t('source.refreshed') }),
    onError: () => showToast({ message: t('source.refreshFailed') }),
  });

  const banners = [
    sourcesQuery.isError && {
      id: 'loadFailed',
      tone: 'error',
      message: t('source.loadFailed'),
      actionLabel: t('retry'),
      onAction: () => sourcesQuery.refetch(),
    },
    changedSources.length > 0 && {
      id: 'changed',
      tone: 'warning',
      message: t('source.changed', { names: changedSources.map((source) => source.name).join(', ') }),
      actionLabel: t('source.refresh'),
      isActionLoading: refresh.isPending,
      onAction: () => refresh.mutate(),
    },
    ...sources
      .filter((source) => source.problem)
      .map(({ id, name, problem }) => ({
        id,
        tone: problem === 'fails' ? 'error' : 'warning',
        message: t(`source.${problem}`, { name }),
        actionLabel: t('source.open'),
        onAction: () => navigation.navigate('Project', { projectId: id }, { pop: true }),
      })),
    bill.reviewCount > 0 && {
      id: 'review',
      icon: 'sparkles-outline',
      message: t('reviewCount', { count: bill.reviewCount }),
      actionLabel: t('markAllReviewed'),
      onAction: () =>
        write(() =>
          markItemsReviewed(
            database,
            items.filter((item) => item.needsReview),
          ),
        ),
    },
  ];
  return banners.filter(Boolean).map(({ id, ...banner }) => <Banner key={id} {...banner} style={style} />);
}
