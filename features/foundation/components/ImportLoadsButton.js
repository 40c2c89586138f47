import { validateInputs } from '@saoek/engine';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { showToast } from '../../../hooks/useToast';
import { useEditor } from '../../calculation/hooks/useEditor';
import { useEditPlan } from '../hooks/usePlanEditor';
import { ImportLoadsSheet } from './ImportLoadsSheet';

export function ImportLoadsButton({ style }) {
  const { tool, run } = useEditor();
  const { t } = useTranslation('foundation');
  const { values } = useFormikContext();
  const editPlan = useEditPlan();
  const [isOpen, setIsOpen] = useState(false);
  if (tool !== 'foundation') return null;

  function openSheet() {
    // The import designs the pedestals, so it needs valid soil and materials. It supplies the footings itself.
    if (validateInputs(tool, values).issues.every((issue) => issue.path === 'footings')) setIsOpen(true);
    else showToast({ message: t('import.fixInputs') });
  }

  function applyImport(inputs) {
    setIsOpen(false);
    editPlan(() => inputs);
    run(inputs);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('import.title')}
        testID="import-loads"
        onPress={openSheet}
        style={[style, { flex: 1.3 }]}
      />
      {isOpen && <ImportLoadsSheet inputs={values} onImported={applyImport} onClose={() => setIsOpen(false)} />}
    </>
  );
}
