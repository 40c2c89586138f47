import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet, sheetContentStyle } from '../../../components/common/Sheet';
import { TextField } from '../../../components/common/TextField';
import { colors, radii, TOUCH_TARGET } from '../../../constants/theme';
import { useProfile, useSession } from '../../../hooks/useSession';
import { SyncRow } from '../../sync/components/SyncStatus';

const MAXIMUM_NAME_LENGTH = 80;

function NameForm({ onSaved }) {
  const { t } = useTranslation('settings');
  const { updateProfile } = useSession();
  const [name, setName] = useState(useProfile().displayName);
  const save = useMutation({ mutationFn: () => updateProfile({ displayName: name.trim() }), onSuccess: onSaved });
  const isTooLong = name.trim().length > MAXIMUM_NAME_LENGTH;

  function submitName() {
    if (!isTooLong) save.mutate();
  }

  return (
    <View style={sheetContentStyle}>
      <TextField
        label={t('name.label')}
        value={name}
        error={isTooLong && t('name.tooLong', { maximum: MAXIMUM_NAME_LENGTH })}
        onChangeText={setName}
        onSubmitEditing={submitName}
        autoComplete="name"
        returnKeyType="done"
      />
      {save.isError && <Banner tone="error" message={t('saveFailed')} />}
      <Button variant="dark" label={t('save')} disabled={isTooLong} isLoading={save.isPending} onPress={submitName} />
    </View>
  );
}

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const { displayName, email } = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  return (
    <Card isFlush>
      <ListRow
        leading={
          <View style={styles.avatar}>
            <Icon name="person-outline" size={22} color={colors.primary} />
          </View>
        }
        title={displayName || t('name.add')}
        subtitle={email}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      <SyncRow />
      {isEditing && (
        <Sheet title={t('name.title')} onClose={closeSheet}>
          <NameForm onSaved={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
});
