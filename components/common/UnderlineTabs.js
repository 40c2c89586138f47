import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
// Inside a sheet on Android, React Native's own ScrollView loses a sideways drag to the sheet.
import { ScrollView } from 'react-native-gesture-handler';
import { colors, spacing, TOUCH_TARGET } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The width of the earlier tabs that stays visible when the selected tab scrolls into view.
const PRECEDING_WIDTH = 120;

/** `tabs` is `[{ id, label }]`. */
export function UnderlineTabs({ tabs, selectedId, onSelect }) {
  const scrollView = useRef(null);
  const [offsets, setOffsets] = useState({});
  const selectedOffset = offsets[selectedId];
  useEffect(() => {
    scrollView.current.scrollTo({ x: Math.max(0, (selectedOffset ?? 0) - PRECEDING_WIDTH) });
  }, [selectedOffset]);

  function recordOffset(id, { x }) {
    setOffsets((current) => ({ ...current, [id]: x }));
  }

  return (
    <View role="tablist" style={styles.container}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {tabs.map(({ id, label }) => (
          <Touchable
            key={id}
            role="tab"
            testID={`tab-${id}`}
            aria-selected={id === selectedId}
            onPress={() => onSelect(id)}
            onLayout={(event) => recordOffset(id, event.nativeEvent.layout)}
            style={styles.tab}
          >
            <Text variant="label" color={id === selectedId ? colors.text : colors.textMuted}>
              {label}
            </Text>
            {id === selectedId && <View style={styles.underline} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { paddingHorizontal: spacing.xs },
  tab: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.md },
  underline: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 2,
    backgroundColor: colors.primary,
  },
});
