import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// The space that the footer and a field's message need between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 116;

/** The scroll view of a form above a `ScreenFooter`. It keeps the focused field visible. */
export function FormScrollView(props) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />;
}
