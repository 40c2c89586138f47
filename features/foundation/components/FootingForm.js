import { getTypeLocks } from '@saoek/engine/calculators/foundation/schedule.js';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { InputForm } from '../../calculation/components/form/InputForm';
import { useEditor } from '../../calculation/hooks/useEditor';
import { useEditPlan } from '../hooks/usePlanEditor';
import { createFootingGroups } from '../services/footingFields';
import { summarizeImportedLoads } from '../services/footingText';
import { setFootingLocks } from '../services/planEdits';
import { UndoableForm } from './UndoableForm';

/** The fields keep their identity for as long as the same footings are selected, so typing renders only one of them. */
function useFootingGroups(selectionKey) {
  return useMemo(() => createFootingGroups(JSON.parse(selectionKey)), [selectionKey]);
}

export function FootingForm({ plan: { selectedIds, footingIds }, designs }) {
  const { tool, isFresh } = useEditor();
  const { t } = useTranslation(tool);
  const { footings, link } = useFormikContext().values;
  const editPlan = useEditPlan();
  const indexes = selectedIds.map((pointId) => footingIds.indexOf(pointId));
  const selectionKey = JSON.stringify(indexes);
  const groups = useFootingGroups(selectionKey);
  const importedLoads = summarizeImportedLoads(t, footings[indexes[0]], link);
  const hasLocks = indexes.some((index) => Object.keys(footings[index].locks).length > 0);
  const setLocks = (getLocks) => editPlan((values) => setFootingLocks(values, selectedIds, getLocks));

  return (
    <>
      {selectedIds.length > 1 && <Banner message={t('editingTogether', { pointId: selectedIds[0] })} />}
      {importedLoads && <Banner icon="download-outline" message={importedLoads} />}
      <UndoableForm editKey={selectionKey}>
        <InputForm tool={tool} groups={groups} />
      </UndoableForm>
      {isFresh && (
        <Button
          variant="secondary"
          icon="lock-closed-outline"
          label={t('lockDesign')}
          onPress={() => setLocks((pointId) => getTypeLocks(designs.get(pointId).type))}
        />
      )}
      {hasLocks && (
        <Button
          variant="secondary"
          icon="lock-open-outline"
          label={t('unlockAll')}
          onPress={() => setLocks(() => ({}))}
        />
      )}
    </>
  );
}
