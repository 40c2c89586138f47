import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { spacing } from '../../../constants/theme';

/** A badge in the bottom right corner of the picture that is its parent. */
export function PictureLabel(badgeProps) {
  return (
    <View style={styles.label}>
      <Badge {...badgeProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
