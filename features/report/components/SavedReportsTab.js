import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { ActionSheet, ConfirmSheet } from '../../../components/common/ActionSheet';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { QueryState } from '../../../components/common/QueryState';
import { screenContentStyle } from '../../../components/common/Screen';
import { Spinner } from '../../../components/common/Spinner';
import { useRecordList } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { formatDate, formatTime } from '../../../utils/dates';
import { joinDetails } from '../../calculation/services/resultText';
import { usePdfDelivery } from '../hooks/useReport';

const BYTES_PER_KILOBYTE = 1024;

function formatReportTitle(t, { createdAt }) {
  return `${formatDate(createdAt, t('languageCode'))} ${formatTime(createdAt)}`;
}

function describeReport(t, { detail, language, size, fileUrl }) {
  return joinDetails(
    t(`detail.${detail}`),
    t(`language.${language}`),
    `${Math.ceil(size / BYTES_PER_KILOBYTE)} KB`,
    t(fileUrl ? 'backedUp' : 'waitingForUpload'),
  );
}

function ReportActionsSheet({ report, onDeliver, onClose }) {
  const { t } = useTranslation('report');
  const { reportArchive } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => reportArchive.remove(report), onSuccess: onClose });

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('delete')}
        errorMessage={deletion.isError ? t('saveFailed') : undefined}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={onClose}
      />
    );
  }
  const actions = [
    { icon: 'eye-outline', label: t('open'), onPress: () => onDeliver('open') },
    { icon: 'share-outline', label: t('share'), onPress: () => onDeliver('share') },
    { icon: 'trash-outline', label: t('delete'), isDestructive: true, onPress: () => setIsConfirming(true) },
  ];
  return (
    <ActionSheet title={report.fileName} subtitle={formatReportTitle(t, report)} actions={actions} onClose={onClose} />
  );
}

function UploadFailure({ reports }) {
  const { t } = useTranslation('report');
  const { reportArchive, sync } = useSession();
  const failures = useStore(reportArchive.uploadFailures);
  const reason = reports.map((report) => failures[report.id]).find(Boolean);
  if (!reason) return null;
  const message = t(`uploadFailed.${reason}`, { defaultValue: t('uploadFailed.default') });
  return <Banner tone="error" message={message} actionLabel={t('retry')} onAction={() => sync.syncNow()} />;
}

function ReportList({ reports }) {
  const { t } = useTranslation('report');
  const { reportArchive } = useSession();
  const deliverPdf = usePdfDelivery();
  const [selectedReport, selectReport] = useState(null);
  const delivery = useMutation({
    mutationFn: async ({ report, destination }) =>
      deliverPdf(destination, { fileName: report.fileName, bytes: await reportArchive.read(report) }),
  });

  function deliverSelected(destination) {
    delivery.mutate({ report: selectedReport, destination });
    selectReport(null);
  }

  if (reports.length === 0) {
    return <EmptyState icon="documents-outline" title={t('noReports.title')} message={t('noReports.message')} />;
  }
  const isLoading = (report) => delivery.isPending && delivery.variables.report.id === report.id;
  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      <UploadFailure reports={reports} />
      {delivery.isError && (
        <Banner
          tone="error"
          message={t(`openFailed.${delivery.error.reason}`, { defaultValue: t('openFailed.default') })}
          actionLabel={t('retry')}
          onAction={() => delivery.mutate(delivery.variables)}
        />
      )}
      <Card isFlush>
        {reports.map((report, index) => (
          <ListRow
            key={report.id}
            icon="document-text-outline"
            title={formatReportTitle(t, report)}
            subtitle={describeReport(t, report)}
            trailing={isLoading(report) && <Spinner aria-label={t('loading')} />}
            hasDivider={index > 0}
            hasChevron
            testID="saved-report"
            onPress={() => selectReport(report)}
          />
        ))}
      </Card>
      {selectedReport && (
        <ReportActionsSheet report={selectedReport} onDeliver={deliverSelected} onClose={() => selectReport(null)} />
      )}
    </ScrollView>
  );
}

export function SavedReportsTab({ projectId }) {
  const query = useRecordList('reports', { projectId });
  return (
    <QueryState query={query}>
      {(reports) => <ReportList reports={[...reports].sort((first, second) => second.createdAt - first.createdAt)} />}
    </QueryState>
  );
}
