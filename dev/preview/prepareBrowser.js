import { BackHandler, TextInput } from 'react-native';

/** Adds to react-native-web the React Native APIs that the app's libraries call. */
export function prepareBrowser() {
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  BackHandler.addEventListener = () => ({ remove() {} });
}
