import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ScreenFooter } from '../../../components/common/Screen';
import { useEditor } from '../hooks/useEditor';
import { Slot } from './Slot';

export function EditorFooter({ tabId }) {
  const { tool, result, run, isRunning } = useEditor();
  const { t } = useTranslation(tool);
  if (tabId !== 'inputs' && result) {
    return (
      <ScreenFooter>
        <Slot name={tabId === 'quantities' ? 'quantityActions' : 'resultActions'} style={styles.action} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Slot name="inputActions" style={styles.action} />
      <Button
        icon="play-outline"
        label={t('run')}
        testID="run"
        isLoading={isRunning}
        onPress={() => run()}
        style={styles.runButton}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  runButton: { flex: 1.3 },
});
