import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { QueryState } from '../components/common/QueryState';
import { Screen } from '../components/common/Screen';
import { useRecord } from '../hooks/useRecords';
import { BoqScreen } from './BoqScreen';
import { CalculatorScreen } from './CalculatorScreen';
import { HouseScreen } from './HouseScreen';

const OTHER_EDITORS = { boq: BoqScreen, house: HouseScreen };

/** Opens the editor of the project `route.params.projectId`. */
export function ProjectScreen({ navigation, route }) {
  const { t } = useTranslation('projects');
  const query = useRecord('projects', route.params.projectId);

  function renderEditor(project) {
    const Editor = OTHER_EDITORS[project?.tool] ?? CalculatorScreen;
    if (project) return <Editor key={project.id} project={project} />;
    return (
      <EmptyState icon="folder-open-outline" title={t('missing.title')} message={t('missing.message')}>
        <Button variant="secondary" label={t('back')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <QueryState query={query}>{renderEditor}</QueryState>
    </Screen>
  );
}
