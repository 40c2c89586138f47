import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormScrollView } from '../../../../components/common/FormScrollView';
import { screenContentStyle } from '../../../../components/common/Screen';
import { InputForm } from './InputForm';
import { LivePreview } from './LivePreview';

// On a shorter window a fixed drawing would leave no room for the field above the keyboard.
const PINNED_PREVIEW_WINDOW_HEIGHT = 780;

/** Scrolls the form `children` under the element `preview`. */
export function PreviewForm({ preview, children }) {
  const isPreviewPinned = useWindowDimensions().height >= PINNED_PREVIEW_WINDOW_HEIGHT;
  return (
    <>
      {isPreviewPinned && preview}
      <FormScrollView style={styles.scrollView}>
        {!isPreviewPinned && preview}
        {children}
      </FormScrollView>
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
