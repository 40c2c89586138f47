import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContextChip } from '../../assistant/components/ContextChip';
import { DrawingSourceSheet } from './DrawingSourceSheet';

/** Attaches a drawing, or detaches `drawing`. `gate` is `useAiGate('boqFromDrawing')`. */
export function DrawingChip({ drawing, gate, disabled, onChange }) {
  const { t } = useTranslation('drawing');
  const [isPicking, setIsPicking] = useState(false);

  function attachDrawing(pickedDrawing) {
    setIsPicking(false);
    onChange(pickedDrawing);
  }

  if (drawing) {
    return (
      <ContextChip
        isActive
        icon="document-attach-outline"
        trailingIcon="close"
        label={drawing.fileName}
        aria-label={t('assistant:attach.remove', { name: drawing.fileName })}
        disabled={disabled}
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <>
      <ContextChip
        icon={gate.restriction ? 'lock-closed-outline' : 'add'}
        label={t('chip')}
        aria-label={t(gate.restriction ? 'lockedChip' : 'chip')}
        testID="attach-drawing"
        disabled={disabled}
        onPress={() => gate.runWhenAllowed(() => setIsPicking(true))}
      />
      {isPicking && <DrawingSourceSheet onPicked={attachDrawing} onClose={() => setIsPicking(false)} />}
    </>
  );
}
