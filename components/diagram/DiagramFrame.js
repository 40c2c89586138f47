import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

/** The labelled view of a diagram in a scroll view. `gesture` leaves vertical drags to the scroll view. */
export function DiagramFrame({ gesture, height, label, ...viewProps }) {
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={{ height, overflow: 'hidden' }}
        {...viewProps}
      />
    </GestureDetector>
  );
}
