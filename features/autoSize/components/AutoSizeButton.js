import { calculateProject, getCalculator, validateInputs } from '@saoek/engine';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { usePriceList } from '../../boq/hooks/usePriceList';
import { showToast } from '../../../hooks/useToast';
import { useEditor } from '../../calculation/hooks/useEditor';
import { useApplySections } from '../hooks/useApplySections';
import { AutoSizePanel } from './AutoSizePanel';

function AutoSizeSheet({ tool, beforeResult, onClose }) {
  const { t } = useTranslation('autoSize');
  const applySections = useApplySections();
  const priceList = usePriceList().data;

  function applyAndClose(inputs) {
    onClose();
    applySections(inputs);
  }

  return (
    <Sheet isTall title={t('title')} subtitle={t('subtitle')} onClose={onClose}>
      <AutoSizePanel tool={tool} beforeResult={beforeResult} priceList={priceList} onApply={applyAndClose} />
    </Sheet>
  );
}

/** Opens Auto-size for the draft inputs, in a calculator that has sections to size. */
export function AutoSizeButton({ style }) {
  const { t } = useTranslation('autoSize');
  const { tool } = useEditor();
  const { values } = useFormikContext();
  const [beforeResult, setBeforeResult] = useState(null);
  if (!getCalculator(tool).sizing) return null;

  function openSheet() {
    if (validateInputs(tool, values).inputs) setBeforeResult(calculateProject(tool, values));
    else showToast({ message: t('fixInputs') });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="flash-outline"
        label={t('title')}
        testID="auto-size"
        onPress={openSheet}
        style={style}
      />
      {beforeResult && <AutoSizeSheet tool={tool} beforeResult={beforeResult} onClose={() => setBeforeResult(null)} />}
    </>
  );
}
