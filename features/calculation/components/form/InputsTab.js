import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { screenContentStyle } from '../../../../components/common/Screen';
import { InputForm } from './InputForm';
import { LivePreview } from './LivePreview';

// On a shorter window a fixed drawing would leave no room for the field above the keyboard.
const PINNED_PREVIEW_WINDOW_HEIGHT = 780;

/** The space that the footer and a field's message need between the focused field and the keyboard. */
export const KEYBOARD_CLEARANCE = 116;

/** Scrolls the form `children` under the element `preview`. */
export function PreviewForm({ preview, children }) {
  const isPreviewPinned = useWindowDimensions().height >= PINNED_PREVIEW_WINDOW_HEIGHT;
  return (
    <>
      {isPreviewPinned && preview}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        {!isPreviewPinned && preview}
        {children}
      </KeyboardAwareScrollView>
    </>
  );
}

export const InputsTab = memo(function InputsTab({ tool, definition }) {
  return (
    <PreviewForm preview={<LivePreview tool={tool} />}>
      <View style={screenContentStyle}>
        <InputForm tool={tool} groups={definition.formGroups} />
      </View>
    </PreviewForm>
  );
});

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
});
