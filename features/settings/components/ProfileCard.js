import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { NameForm } from '../../../components/common/NameForm';
import { Sheet } from '../../../components/common/Sheet';
import { colors, radii, TOUCH_TARGET } from '../../../constants/theme';
import { useProfile, useSession } from '../../../hooks/useSession';
import { SyncRow } from '../../sync/components/SyncStatus';

const MAXIMUM_NAME_LENGTH = 80;

function DisplayNameForm({ onSaved }) {
  const { t } = useTranslation('settings');
  const { updateProfile } = useSession();
  const { displayName } = useProfile();
  return (
    <NameForm
      label={t('name.label')}
      initialName={displayName}
      submitLabel={t('save')}
      autoComplete="name"
      findError={(name) =>
        name.trim().length > MAXIMUM_NAME_LENGTH && t('name.tooLong', { maximum: MAXIMUM_NAME_LENGTH })
      }
      onSubmit={(name) => updateProfile({ displayName: name.trim() }).then(onSaved)}
    />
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
          <DisplayNameForm onSaved={closeSheet} />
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
