import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ScreenFooter } from '../../../components/common/Screen';
import { UnderlineTabs } from '../../../components/common/UnderlineTabs';
import { ProjectHeader } from '../../projects/components/ProjectHeader';
import { useSavedReportsAction } from '../../report/hooks/useSavedReportsAction';
import { useEstimate } from '../hooks/useEstimate';
import { ExportSheet } from './ExportSheet';
import { ItemsTab } from './items/ItemsTab';
import { PricesTab } from './prices/PricesTab';
import { SourcePickerSheet } from './sources/SourcePickerSheet';
import { SummaryTab } from './summary/SummaryTab';

const TAB_IDS = ['items', 'summary', 'prices'];

export function BoqEditor({ project, items }) {
  const { t } = useTranslation('boq');
  const navigation = useNavigation();
  const estimate = useEstimate(project, items);
  const savedReportsAction = useSavedReportsAction(project.id);
  const [tabId, selectTab] = useState('items');
  const [sheetName, openSheet] = useState(null);
  const closeSheet = () => openSheet(null);
  const pickSource = () => openSheet('source');
  const { itemCount } = estimate.bill;

  return (
    <>
      <ProjectHeader
        project={project}
        detail={t('itemCount', { count: itemCount })}
        extraActions={[
          { icon: 'calculator-outline', label: t('addFromCalculation'), onPress: pickSource },
          savedReportsAction,
        ]}
        hasBorder={false}
      />
      <UnderlineTabs
        tabs={TAB_IDS.map((id) => ({ id, label: t(`tab.${id}`) }))}
        selectedId={tabId}
        onSelect={selectTab}
      />
      {tabId === 'items' && (
        <ItemsTab estimate={estimate} onPickSource={pickSource} onShowSummary={() => selectTab('summary')} />
      )}
      {tabId === 'summary' && <SummaryTab estimate={estimate} />}
      {tabId === 'prices' && <PricesTab items={items} />}
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('export.title')}
          testID="boq-export"
          disabled={itemCount === 0 || !estimate.sourcesQuery.isSuccess}
          onPress={() => openSheet('export')}
          style={styles.action}
        />
        <Button
          icon="add"
          label={t('addItem')}
          testID="boq-add-item"
          onPress={() => navigation.navigate('BoqItem', { projectId: project.id })}
          style={styles.action}
        />
      </ScreenFooter>
      {sheetName === 'export' && <ExportSheet estimate={estimate} onClose={closeSheet} />}
      {sheetName === 'source' && <SourcePickerSheet estimateId={project.id} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
