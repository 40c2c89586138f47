import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useEditor } from '../../calculation/hooks/useEditor';

export function ReportButton({ style }) {
  const { project, isFresh } = useEditor();
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  return (
    <Button
      icon="document-text-outline"
      label={t('title')}
      testID="open-report"
      disabled={!isFresh}
      onPress={() => navigation.navigate('Report', { projectId: project.id })}
      style={style}
    />
  );
}
