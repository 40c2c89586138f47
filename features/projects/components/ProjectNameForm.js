import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { sheetContentStyle } from '../../../components/common/Sheet';
import { TextField } from '../../../components/common/TextField';
import { MAXIMUM_NAME_LENGTH, projectNameSchema } from '../services/projectRepository';

/** `onSubmit(name)` returns a promise. If it rejects, the form shows an error and keeps the name. */
export function ProjectNameForm({ initialName, submitLabel, onSubmit }) {
  const { t } = useTranslation('projects');
  const [name, setName] = useState(initialName);
  const save = useMutation({ mutationFn: onSubmit });
  const issue = projectNameSchema.safeParse(name).error?.issues[0];

  function submitName() {
    if (!issue && !save.isPending) save.mutate(name);
  }

  return (
    <View style={sheetContentStyle}>
      <TextField
        label={t('name')}
        value={name}
        error={issue && t(issue.message, { maximum: MAXIMUM_NAME_LENGTH })}
        onChangeText={setName}
        onSubmitEditing={submitName}
        returnKeyType="done"
        selectTextOnFocus
      />
      {save.isError && <Banner tone="error" message={t('saveFailed')} />}
      <Button
        variant="dark"
        label={submitLabel}
        disabled={Boolean(issue)}
        isLoading={save.isPending}
        onPress={submitName}
      />
    </View>
  );
}
