import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useRecord } from '../../../hooks/useRecords';
import { useEditor } from '../../calculation/hooks/useEditor';
import { joinDetails } from '../../calculation/services/resultText';
import { getLinkState } from '../services/loadLink';

function SourceBanner({ link }) {
  const { t } = useTranslation('foundation');
  const { run } = useEditor();
  const navigation = useNavigation();
  const query = useRecord('projects', link.projectId);
  const source = query.data;
  const state = useMemo(() => source !== undefined && getLinkState(link, source), [link, source]);
  if (query.isError)
    return <Banner tone="error" message={t('link.failed')} actionLabel={t('retry')} onAction={() => query.refetch()} />;
  if (!state) return null;
  if (state === 'deleted') return <Banner tone="warning" icon="unlink-outline" message={t('link.deleted')} />;
  const message = t(`link.${state}`, { name: source.name });
  if (state === 'changed')
    return <Banner tone="warning" message={message} actionLabel={t('link.refresh')} onAction={() => run()} />;
  return (
    <Banner
      tone={state === 'invalid' ? 'warning' : 'info'}
      icon="link-outline"
      message={joinDetails(message, link.columns && t('link.columns', link.columns))}
      actionLabel={t('link.open')}
      onAction={() => navigation.navigate('Project', { projectId: source.id }, { pop: true })}
    />
  );
}

/** Says where a foundation's imported loads come from, and whether they still match. */
export function LinkBanner() {
  const { link } = useFormikContext().values;
  return link ? <SourceBanner link={link} /> : null;
}
