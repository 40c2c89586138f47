import { calculateProject, validateInputs } from '@saoek/engine';
import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDatabase } from '../../../hooks/useRecords';
import { showToast } from '../../../hooks/useToast';
import { yieldToUi } from '../../../utils/scheduling';
import { translateMessage } from '../services/resultText';

/**
 * Returns `run(inputs?)`, which calculates and saves `inputs`, or the draft `values` by default. It shows the results
 * tab, or the inputs tab if an input is invalid.
 */
export function useRun({ tool, definition, values, saveResult, selectTab }) {
  const { t } = useTranslation(tool);
  const database = useDatabase();
  const latestValues = useRef(values);
  useLayoutEffect(() => {
    latestValues.current = values;
  }, [values]);

  async function calculateAndSave(inputs) {
    Keyboard.dismiss();
    await yieldToUi();
    const candidate = inputs ?? latestValues.current;
    if (validateInputs(tool, candidate).issues.length > 0) return null;
    const result = calculateProject(tool, (await definition.prepareRun?.(database, candidate)) ?? candidate);
    await saveResult(result);
    return result;
  }

  const mutation = useMutation({
    mutationFn: calculateAndSave,
    onSuccess: (result) => {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType[result?.pass ? 'Success' : 'Warning']);
      selectTab(result ? 'results' : 'inputs');
      if (!result) showToast({ message: t('fixInputs') });
    },
    onError: ({ issues }) =>
      showToast({ message: issues ? translateMessage(t, 'validation', issues[0]) : t('runFailed') }),
  });
  return { run: (inputs) => mutation.mutate(inputs), isRunning: mutation.isPending };
}
