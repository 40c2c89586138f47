import { Pressable, StyleSheet } from 'react-native';

/** A button that dims while it is pressed or disabled. */
export function Touchable({ style, disabled, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
