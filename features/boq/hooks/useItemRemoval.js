import { useTranslation } from 'react-i18next';
import { showToast } from '../../../hooks/useToast';
import { useWrite } from './useWrite';

/** Returns a function that deletes an item and offers to undo that. */
export function useItemRemoval() {
  const { t } = useTranslation('boq');
  const write = useWrite();
  return (item) =>
    write(async (database) => {
      await database.boqItems.remove(item.id);
      showToast({
        message: t('itemDeleted'),
        actionLabel: t('undo'),
        onAction: () => write(() => database.boqItems.create(item)),
      });
    });
}
