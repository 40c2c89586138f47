import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../hooks/useToast';
import { useEditor } from '../../calculation/hooks/useEditor';

/** Returns a function that applies and runs new inputs in the open editor, and offers to undo that. */
export function useApplySections() {
  const { t } = useTranslation('autoSize');
  const { run } = useEditor();
  const { values } = useFormikContext();
  return function applySections(inputs) {
    run(inputs);
    showToast({ message: t('applied'), actionLabel: t('undo'), onAction: () => run(values) });
  };
}
