import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useEditor } from '../../calculation/hooks/useEditor';
import { useAiGate } from '../../plan/hooks/useAiGate';

export function ExplainButton({ style }) {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const { project, isFresh } = useEditor();
  const gate = useAiGate('chat');
  const request = { intent: 'explain', question: t('suggestion.explain'), projectId: project.id };
  return (
    <>
      <Button
        variant="secondary"
        icon={gate.restriction ? 'lock-closed-outline' : 'sparkles-outline'}
        label={t('explain')}
        testID="ai-explain"
        disabled={!isFresh}
        onPress={() => gate.runWhenAllowed(() => navigation.navigate('Chat', { request }))}
        style={style}
      />
      {gate.sheet}
    </>
  );
}
