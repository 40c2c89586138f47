import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';

export function Spinner(props) {
  return <ActivityIndicator color={colors.primary} {...props} />;
}
