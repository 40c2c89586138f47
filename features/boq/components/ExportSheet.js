import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { Spinner } from '../../../components/common/Spinner';
import { spacing } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { createFileName } from '../../../utils/fileName';
import { yieldToUi } from '../../../utils/scheduling';
import { listCautions } from '../services/boqText';

export function ExportSheet({ estimate: { project, bill, sources, isOutdated }, onClose }) {
  const { t } = useTranslation('boq');
  const navigation = useNavigation();
  const { sharing } = useServices();
  const spreadsheet = useMutation({
    async mutationFn() {
      await yieldToUi();
      // The spreadsheet library is large, so it is evaluated on first use and not at app start.
      const { createWorkbook, XLSX_MIME } = require('../services/workbook/createWorkbook');
      const bytes = createWorkbook(t, { project, bill, sources, date: Date.now() });
      await sharing.shareFile({ fileName: createFileName(project.name, 'xlsx'), bytes, mime: XLSX_MIME });
    },
    onSuccess: onClose,
  });
  const warnings = [...listCautions(t, bill, sources), ...(bill.conflicts.length > 0 ? [t('export.conflicts')] : [])];

  function openReport() {
    onClose();
    navigation.navigate('Report', { projectId: project.id });
  }

  return (
    <Sheet title={t('export.title')} subtitle={project.name} onClose={onClose}>
      {isOutdated && <Banner tone="warning" message={t('export.outdated')} style={styles.banner} />}
      {!isOutdated && warnings.length > 0 && (
        <Banner tone="warning" message={warnings.join('\n')} style={styles.banner} />
      )}
      {spreadsheet.isError && <Banner tone="error" message={t('export.failed')} style={styles.banner} />}
      <ListRow
        icon="document-text-outline"
        title={t('export.pdf')}
        subtitle={t('export.pdfHint')}
        disabled={isOutdated}
        hasChevron
        onPress={openReport}
        style={styles.row}
      />
      <ListRow
        icon="grid-outline"
        title={t('export.xlsx')}
        subtitle={t('export.xlsxHint')}
        trailing={spreadsheet.isPending && <Spinner />}
        disabled={isOutdated || spreadsheet.isPending}
        hasDivider
        onPress={() => spreadsheet.mutate()}
        style={styles.row}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg },
});
