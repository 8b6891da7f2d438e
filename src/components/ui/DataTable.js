import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING, TOUCH_TARGET_DP } from '../../styles/tokens';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ROW_HEIGHT_DP = 34;
const LABEL_WIDTH_DP = 116;
const CHARACTER_WIDTH_DP = 8;
const CELL_PADDING_DP = 18;

function measureColumn(column, columnIndex, rows) {
  const characterCount = rows.reduce(
    (longest, row) => Math.max(longest, String(row.cells[columnIndex]).length),
    column.abbreviation.length,
  );
  return characterCount * CHARACTER_WIDTH_DP + CELL_PADDING_DP;
}

function HeaderCell({ column, sort, onSort, style }) {
  const styles = useStyles();
  const isSorted = sort?.key === column.key;
  const arrow = sort?.isAscending ? '↑' : '↓';
  const text = (
    <Typography variant="captionBold" color={isSorted ? 'link' : 'muted'} numberOfLines={1} style={styles.cellText}>
      {isSorted ? `${arrow}${column.abbreviation}` : column.abbreviation}
    </Typography>
  );
  return (
    <View role="columnheader" aria-label={column.label} style={style}>
      {onSort ? (
        <Touchable label={`Sort by ${column.label}`} style={styles.sortButton} onPress={() => onSort(column.key)}>
          {text}
        </Touchable>
      ) : (
        text
      )}
    </View>
  );
}

/**
 * A table of figures whose label column stays fixed while the others scroll. `columns` are
 * `{ key, label, abbreviation }` and `rows` are `{ key, label, cells, isTotal }`. With `onSort(key)` the headers are
 * buttons, and `sort` is `{ key, isAscending }`.
 */
export function DataTable({ label, rowHeading, columns, rows, sort, onSort, labelWidth = LABEL_WIDTH_DP }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // The label column and the scrolling columns are separate views, so both need the same explicit heights.
  const rowSize = { height: ROW_HEIGHT_DP * fontScale };
  const headerSize = { height: onSort ? TOUCH_TARGET_DP : 24 * fontScale };
  const cellSizes = columns.map((column, index) => ({
    flexGrow: 1,
    width: Math.max(onSort ? TOUCH_TARGET_DP : 0, measureColumn(column, index, rows) * fontScale),
  }));

  return (
    <View style={styles.container}>
      <View aria-hidden style={{ width: labelWidth * fontScale }}>
        <View style={[styles.row, headerSize]}>
          <Typography variant="captionBold" color="muted">
            {rowHeading}
          </Typography>
        </View>
        {rows.map((row) => (
          <View key={row.key} style={[styles.row, styles.bodyRow, rowSize]}>
            <Typography variant="smallBold" numberOfLines={1}>
              {row.label}
            </Typography>
          </View>
        ))}
      </View>
      <ScrollView horizontal tabIndex={0} persistentScrollbar contentContainerStyle={styles.table}>
        <View role="table" aria-label={label} style={styles.table}>
          <View role="row" style={[styles.row, headerSize]}>
            {columns.map((column, index) => (
              <HeaderCell key={column.key} column={column} sort={sort} onSort={onSort} style={cellSizes[index]} />
            ))}
          </View>
          {rows.map((row) => (
            <View key={row.key} role="row" aria-label={row.label} style={[styles.row, styles.bodyRow, rowSize]}>
              {columns.map((column, index) => (
                <Typography
                  key={column.key}
                  role="cell"
                  aria-label={`${row.label}, ${column.label}: ${row.cells[index]}`}
                  variant={row.isTotal || column.isTotal ? 'smallBold' : 'small'}
                  style={[styles.cellText, cellSizes[index]]}
                >
                  {row.cells[index]}
                </Typography>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flexDirection: 'row' },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  bodyRow: { borderTopWidth: 1, borderTopColor: palette.edge },
  cellText: { paddingRight: SPACING.xs, textAlign: 'right', fontVariant: ['tabular-nums'] },
  sortButton: { justifyContent: 'center' },
}));
