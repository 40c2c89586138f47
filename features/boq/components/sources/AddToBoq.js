// The entries to the BOQ from a calculator's slots.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { ListRow } from '../../../../components/common/ListRow';
import { ToolIcon } from '../../../../components/common/ToolIcon';
import { colors } from '../../../../constants/theme';
import { useEditor } from '../../../calculation/hooks/useEditor';
import { AddSourceSheet } from './AddSourceSheet';

/** Returns the props of the control that opens the sheet, and the `sheet` to render. */
function useAddToBoq() {
  const { project, isFresh } = useEditor();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openEstimate(projectId) {
    setIsOpen(false);
    navigation.navigate('Project', { projectId }, { pop: true });
  }

  return {
    controlProps: { disabled: !isFresh, onPress: () => setIsOpen(true) },
    sheet: isOpen && <AddSourceSheet sourceId={project.id} onAdded={openEstimate} onClose={() => setIsOpen(false)} />,
  };
}

export function AddToBoqButton({ style }) {
  const { t } = useTranslation('boq');
  const { controlProps, sheet } = useAddToBoq();
  return (
    <>
      <Button icon="receipt-outline" label={t('addToBoq')} testID="add-to-boq" style={style} {...controlProps} />
      {sheet}
    </>
  );
}

export function AddToBoqRow() {
  const { t } = useTranslation('boq');
  const { controlProps, sheet } = useAddToBoq();
  return (
    <Card isFlush>
      <ListRow
        leading={<ToolIcon tool="boq" width={34} />}
        color={colors.primary}
        title={t('addToBoq')}
        subtitle={t('add.suggestion')}
        testID="add-to-boq-row"
        hasChevron
        {...controlProps}
      />
      {sheet}
    </Card>
  );
}
