import { StyleSheet, View } from 'react-native';
// Inside a sheet on Android, React Native's own ScrollView loses a sideways drag to the sheet.
import { ScrollView } from 'react-native-gesture-handler';
import { colors, spacing } from '../../constants/theme';
import { Text } from './Text';

const DEFAULT_COLUMN_WIDTH = 76;

/** Returns the style of the zebra row at `index`, for tables whose rows are other components. */
export function getTableRowStyle(index) {
  return [styles.rowBorder, { backgroundColor: index % 2 === 1 ? colors.alternateRow : colors.card }];
}

/** The header of a two-column table. */
export function TableHeader({ title, trailingTitle }) {
  return (
    <View style={[styles.header, styles.splitHeader]}>
      <Text variant="smallLabel" color={colors.textSecondary} role="heading" style={styles.headerTitle}>
        {title}
      </Text>
      <Text variant="smallLabel" color={colors.textSecondary}>
        {trailingTitle}
      </Text>
    </View>
  );
}

function Cells({ columns, cells, ...textProps }) {
  return columns.map(({ width = DEFAULT_COLUMN_WIDTH, isNumeric }, index) => (
    <Text
      key={index}
      align={isNumeric ? 'right' : 'left'}
      style={[styles.cell, { width, flexGrow: width }]}
      {...textProps}
    >
      {cells[index]}
    </Text>
  ));
}

/** `columns` is `[{ title, width?, isNumeric? }]` and each row is a list of strings. A wide table scrolls sideways. */
export function DataTable({ columns, rows }) {
  return (
    <ScrollView horizontal style={styles.scrollView} contentContainerStyle={styles.content}>
      <View style={styles.content}>
        <View style={styles.header}>
          <Cells
            columns={columns}
            cells={columns.map((column) => column.title)}
            variant="caption"
            weight={500}
            color={colors.textSecondary}
          />
        </View>
        {rows.map((cells, index) => (
          <View key={index} style={[styles.row, getTableRowStyle(index)]}>
            <Cells columns={columns} cells={cells} variant="small" />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tableHeader,
  },
  splitHeader: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  headerTitle: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowBorder: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border },
  cell: { padding: spacing.sm },
});
