import { LANGUAGES } from '@saoek/engine/account.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { screenContentStyle } from '../../../components/common/Screen';
import { SelectField } from '../../../components/common/SelectField';
import { TextField } from '../../../components/common/TextField';
import { useDatabase } from '../../../hooks/useRecords';

// The limit of both fields in firestore.rules.
const MAXIMUM_TEXT_LENGTH = 200;
const DETAILS = ['summary', 'full'];

/** Saves every keystroke with the project. */
function SiteAndOwnerCard({ project }) {
  const { t } = useTranslation('report');
  const database = useDatabase();
  const [values, setValues] = useState({ site: project.site, owner: project.owner });
  const saving = useMutation({ mutationFn: (changes) => database.projects.update(project.id, changes) });

  function changeValue(name, text) {
    const nextValues = { ...values, [name]: text };
    setValues(nextValues);
    saving.mutate(nextValues);
  }

  return (
    <Card>
      {Object.entries(values).map(([name, value]) => (
        <TextField
          key={name}
          label={t(name)}
          placeholder={t(`placeholder.${name}`)}
          hint={value.length >= MAXIMUM_TEXT_LENGTH ? t('lengthLimit', { maximum: MAXIMUM_TEXT_LENGTH }) : undefined}
          testID={`report-${name}`}
          maxLength={MAXIMUM_TEXT_LENGTH}
          returnKeyType="done"
          value={value}
          onChangeText={(text) => changeValue(name, text)}
        />
      ))}
      {saving.isError && (
        <Banner
          tone="error"
          message={t('saveFailed')}
          actionLabel={t('retry')}
          onAction={() => saving.mutate(values)}
        />
      )}
    </Card>
  );
}

export function OptionsTab({ project, options, onChangeOptions }) {
  const { t } = useTranslation('report');
  return (
    <FormScrollView contentContainerStyle={screenContentStyle}>
      <SiteAndOwnerCard project={project} />
      <Card>
        <SelectField
          label={t('detailLabel')}
          hint={t(`detailDescription.${options.detail}`)}
          testID="report-detail"
          options={DETAILS.map((value) => ({
            value,
            label: t(`detail.${value}`),
            description: t(`detailDescription.${value}`),
          }))}
          value={options.detail}
          onChange={(detail) => onChangeOptions({ detail })}
        />
        <SelectField
          label={t('languageLabel')}
          testID="report-language"
          options={LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={options.language}
          onChange={(language) => onChangeOptions({ language })}
        />
      </Card>
    </FormScrollView>
  );
}
