import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../constants/theme';

/** A decorative Ionicon. The control that holds it carries the accessibility label. */
export function Icon({ name, size = 20, color = colors.textSecondary }) {
  return <Ionicons name={name} size={size} color={color} allowFontScaling={false} aria-hidden />;
}
