import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from './Banner';
import { Button } from './Button';
import { sheetContentStyle } from './Sheet';
import { TextField } from './TextField';

/**
 * A sheet's form of one text field. `findError(name)` returns the message of an invalid name. `onSubmit(name)` returns
 * a promise; if it rejects, the form shows an error and keeps the name.
 */
export function NameForm({ initialName, submitLabel, findError, onSubmit, ...fieldProps }) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const save = useMutation({ mutationFn: onSubmit });
  const error = findError(name);

  function submitName() {
    if (!error && !save.isPending) save.mutate(name);
  }

  return (
    <View style={sheetContentStyle}>
      <TextField
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={submitName}
        returnKeyType="done"
        {...fieldProps}
      />
      {save.isError && <Banner tone="error" message={t('saveFailed')} />}
      <Button
        variant="dark"
        label={submitLabel}
        disabled={Boolean(error)}
        isLoading={save.isPending}
        onPress={submitName}
      />
    </View>
  );
}
