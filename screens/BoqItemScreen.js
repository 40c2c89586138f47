import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { QueryState } from '../components/common/QueryState';
import { Screen } from '../components/common/Screen';
import { ItemEditor } from '../features/boq/components/items/ItemEditor';
import { useItems } from '../features/boq/hooks/useEstimate';

/** Edits the item `route.params.itemId` of the project `route.params.projectId`, or adds one without an `itemId`. */
export function BoqItemScreen({ navigation, route }) {
  const { t } = useTranslation('boq');
  const { projectId, itemId } = route.params;

  function renderEditor(items) {
    const item = items.find(({ id }) => id === itemId);
    if (item || !itemId) return <ItemEditor projectId={projectId} item={item} items={items} />;
    return (
      <EmptyState icon="trash-outline" title={t('itemDeleted')}>
        <Button variant="secondary" label={t('back')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <QueryState query={useItems(projectId)}>{renderEditor}</QueryState>
    </Screen>
  );
}
