import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the project menu's action that lists earlier reports, which works whatever the project's status. */
export function useSavedReportsAction(projectId) {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  return {
    icon: 'documents-outline',
    label: t('savedReports'),
    onPress: () => navigation.navigate('Report', { projectId, tabId: 'saved' }),
  };
}
