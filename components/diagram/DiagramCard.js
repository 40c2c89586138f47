import { formatFixed, formatNumber } from '@saoek/engine/utils/format.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Overlay } from '../common/Overlay';
import { ScreenHeader } from '../common/Screen';
import { Text } from '../common/Text';
import { FittedDiagram } from './FittedDiagram';
import { PlotDiagram } from './PlotDiagram';
import { ZoomableDiagram } from './ZoomableDiagram';

function FullScreenDiagram({ title, caption, draw, onSelectMember, onClose }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onBack={onClose} style={[styles.fullScreen, { paddingBottom: insets.bottom }]}>
      <ScreenHeader title={title} subtitle={caption} onBack={onClose} />
      <ZoomableDiagram draw={draw} label={title} onSelectMember={onSelectMember} />
    </Overlay>
  );
}

function formatReading({ position, upper, lower }, unit) {
  const values = [...new Set([lower, upper].map((value) => formatNumber(value)))];
  return `${values.join(' … ')} ${unit} @ ${formatFixed(position, 2)} m`;
}

/** A titled diagram that opens full screen. With a `series` it is a plot, and shows the values under the finger. */
export function DiagramCard({ title, caption, unit, draw, series, height = 180, onSelectMember, testID }) {
  const { t } = useTranslation();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [cursor, setCursor] = useState(null);

  function selectFromFullScreen(memberId) {
    setIsFullScreen(false);
    onSelectMember(memberId);
  }

  return (
    <Card isFlush>
      <View style={styles.header}>
        <Text variant="smallLabel" color={colors.textSecondary} role="heading">
          {title}
        </Text>
        <Text
          variant="caption"
          color={cursor ? colors.text : colors.textMuted}
          align="right"
          numberOfLines={2}
          style={styles.caption}
        >
          {cursor ? formatReading(cursor, unit) : caption}
        </Text>
        <IconButton
          icon="expand-outline"
          size={18}
          color={colors.textSecondary}
          label={t('fullScreen', { title })}
          onPress={() => setIsFullScreen(true)}
        />
      </View>
      {series ? (
        <PlotDiagram
          draw={draw}
          series={series}
          height={height}
          label={title}
          cursor={cursor}
          onRead={setCursor}
          testID={testID}
        />
      ) : (
        <FittedDiagram draw={draw} height={height} label={title} onSelectMember={onSelectMember} testID={testID} />
      )}
      {isFullScreen && (
        <FullScreenDiagram
          title={title}
          caption={caption}
          draw={draw}
          onSelectMember={onSelectMember && selectFromFullScreen}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  caption: { flex: 1, paddingLeft: spacing.sm },
  fullScreen: { backgroundColor: colors.card },
});
