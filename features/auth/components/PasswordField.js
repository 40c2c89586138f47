import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { colors } from '../../../constants/theme';

export function PasswordField(props) {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          color={colors.textMuted}
          size={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
