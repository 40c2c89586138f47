import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../components/common/Screen';
import { TemplateForm } from '../features/simple/components/TemplateForm';

/** Creates a simple structure from a few answers, and replaces itself with the project's editor. */
export function TemplateScreen({ navigation }) {
  const { t } = useTranslation('simple');
  return (
    <Screen>
      <ScreenHeader title={t('tool.simple.name')} subtitle={t('templateSubtitle')} onBack={navigation.goBack} />
      <TemplateForm onCreated={(projectId) => navigation.replace('Project', { projectId })} />
    </Screen>
  );
}
