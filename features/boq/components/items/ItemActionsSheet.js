import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../../components/common/ActionSheet';
import { useItemRemoval } from '../../hooks/useItemRemoval';
import { useWrite } from '../../hooks/useWrite';
import { duplicateItem, markItemsReviewed, swapItems } from '../../services/itemRepository';

/** The sheet stays open after a move, so that an item can be moved several rows. `onDeleted` is optional. */
export function ItemActionsSheet({ item, items, onDeleted, onClose }) {
  const { t } = useTranslation('boq');
  const write = useWrite();
  const removeItem = useItemRemoval();
  const siblings = items.filter((other) => other.category === item.category && !other.conflictOf);
  const index = siblings.indexOf(item);
  const previousItem = siblings[index - 1];
  const nextItem = siblings[index + 1];

  function writeAndClose(task) {
    write(task);
    onClose();
  }

  function deleteItem() {
    removeItem(item);
    onClose();
    onDeleted?.();
  }

  const actions = [
    item.needsReview && {
      icon: 'checkmark-circle-outline',
      label: t('markReviewed'),
      onPress: () => writeAndClose((database) => markItemsReviewed(database, [item])),
    },
    {
      icon: 'arrow-up-outline',
      label: t('moveUp'),
      disabled: !previousItem,
      onPress: () => write((database) => swapItems(database, previousItem, item)),
    },
    {
      icon: 'arrow-down-outline',
      label: t('moveDown'),
      disabled: !nextItem,
      onPress: () => write((database) => swapItems(database, item, nextItem)),
    },
    {
      icon: 'copy-outline',
      label: t('duplicate'),
      onPress: () => writeAndClose((database) => duplicateItem(database, item, nextItem)),
    },
    { icon: 'trash-outline', label: t('delete'), isDestructive: true, onPress: deleteItem },
  ].filter(Boolean);
  const subtitle = t('itemPosition', {
    category: t(`category.${item.category}`),
    number: index + 1,
    total: siblings.length,
  });
  return <ActionSheet title={item.description} subtitle={subtitle} actions={actions} onClose={onClose} />;
}
