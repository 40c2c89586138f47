import { getTemplateAnswers } from '@saoek/engine/calculators/simple/templates.js';
import { useMutation } from '@tanstack/react-query';
import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { ScreenFooter } from '../../../components/common/Screen';
import { spacing } from '../../../constants/theme';
import { useDatabase } from '../../../hooks/useRecords';
import { showToast } from '../../../hooks/useToast';
import { useSectionSearch } from '../../autoSize/hooks/useSectionSearch';
import { FieldGrid } from '../../calculation/components/form/InputForm';
import { LivePreview } from '../../calculation/components/form/LivePreview';
import { provinceField, roofingField } from '../../calculation/services/roofFields';
import { createTemplateProject, findAnswerErrors, parseTemplateInputs } from '../services/templateProject';
import { TemplatePicker } from './TemplatePicker';

const FIELDS = [
  {
    name: 'templateId',
    Component: TemplatePicker,
    isWide: true,
    getHint: (t, templateId) => t(`templateDescription.${templateId}`),
    getLinkedValues: (templateId, { province }) => ({ ...getTemplateAnswers(templateId), province }),
  },
  { name: 'width', type: 'number', unit: 'm' },
  { name: 'length', type: 'number', unit: 'm' },
  { name: 'eaveHeight', type: 'number', unit: 'm' },
  { ...provinceField, isWide: false, labelKey: 'field.siteProvince' },
  { ...roofingField, getLinkedValues: undefined },
];

// A template's user cannot judge a narrow margin, so its sections keep a reserve.
const TEMPLATE_SIZING = { targetRatio: 0.9 };

const INITIAL_ANSWERS = getTemplateAnswers('carport');

/** Asks the questions of a template and creates its project. `onCreated` receives the project's id. */
export function TemplateForm({ onCreated }) {
  const { t } = useTranslation('simple');
  const database = useDatabase();
  const { search, cancel, progress } = useSectionSearch();
  const mutation = useMutation({
    mutationFn: async ({ answers, shouldCalculate }) => {
      if (!shouldCalculate) return createTemplateProject(database, t, answers);
      const outcome = await search('simple', parseTemplateInputs(answers), TEMPLATE_SIZING);
      return outcome && createTemplateProject(database, t, answers, outcome.result);
    },
    onSuccess: (projectId) => projectId && onCreated(projectId),
    onError: () => showToast({ message: t('runFailed') }),
  });

  function submitAnswers(answers, shouldCalculate) {
    Keyboard.dismiss();
    if (parseTemplateInputs(answers)) mutation.mutate({ answers, shouldCalculate });
    else showToast({ message: t('fixInputs') });
  }

  return (
    <Formik initialValues={INITIAL_ANSWERS} validate={(answers) => findAnswerErrors(t, answers)}>
      {({ values }) => (
        <>
          <FormScrollView style={styles.scrollView}>
            <LivePreview tool="simple" parseValues={parseTemplateInputs} />
            <Card style={styles.card}>
              <FieldGrid tool="simple" fields={FIELDS} />
            </Card>
          </FormScrollView>
          <ScreenFooter>
            <Button
              variant="secondary"
              label={t(progress ? 'cancel' : 'editDetails')}
              testID="edit-details"
              disabled={mutation.isPending && !progress}
              onPress={progress ? cancel : () => submitAnswers(values, false)}
              style={styles.action}
            />
            <Button
              icon="play-outline"
              label={t(progress ? 'autoSize:sizing' : 'calculate')}
              testID="calculate-template"
              isLoading={mutation.isPending}
              onPress={() => submitAnswers(values, true)}
              style={styles.action}
            />
          </ScreenFooter>
        </>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  card: { margin: spacing.lg },
  action: { flex: 1 },
});
