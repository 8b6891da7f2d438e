import { memo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING, TOUCH_TARGET_DP } from '../../styles/tokens';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ROW_HEIGHT_DP = 36;
const CAPTIONED_ROW_HEIGHT_DP = 52;
const LABEL_WIDTH_DP = 116;
const CHARACTER_WIDTH_DP = 8;
const CELL_PADDING_DP = 16;

function measureColumn(column, columnIndex, rows) {
  const characterCount = rows.reduce(
    (longest, row) => Math.max(longest, String(row.cells[columnIndex]).length),
    column.abbreviation.length,
  );
  return characterCount * CHARACTER_WIDTH_DP + CELL_PADDING_DP;
}

/** The label column is hidden from screen readers, so the first cell also carries the row's caption. */
function describeCell({ label, caption, cells }, column, columnIndex) {
  const description = `${label}, ${column.label}: ${cells[columnIndex]}`;
  return caption && columnIndex === 0 ? `${description}, ${caption}` : description;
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

// A table has hundreds of cells, of which a new row set or a new width changes few.
const BodyCell = memo(function BodyCell({ text, label, isBold, width }) {
  const styles = useStyles();
  return (
    <Typography
      role="cell"
      aria-label={label}
      variant={isBold ? 'smallBold' : 'small'}
      style={[styles.cellText, { width }]}
    >
      {text}
    </Typography>
  );
});

/** Widens the columns that fit so that they fill `availableWidth`: a half-visible 11 would read as 1. */
function fitColumns(widths, availableWidth) {
  let visibleCount = 0;
  let visibleWidth = 0;
  while (visibleCount < widths.length && visibleWidth + widths[visibleCount] <= availableWidth) {
    visibleWidth += widths[visibleCount];
    visibleCount += 1;
  }
  const extraWidth = (availableWidth - visibleWidth) / visibleCount;
  return {
    cellSizes: widths.map((width, index) => ({ width: index < visibleCount ? width + extraWidth : width })),
    hasOverflow: availableWidth > 0 && visibleCount < widths.length,
  };
}

/** Widens the label column from `minWidth` for its longest label, as far as `spareWidth` allows. */
function fitLabelColumn(rows, { minWidth, spareWidth, fontScale }) {
  const characterCount = rows.reduce((longest, row) => Math.max(longest, String(row.label).length), 0);
  return Math.max(minWidth * fontScale, Math.min(characterCount * CHARACTER_WIDTH_DP * fontScale, spareWidth));
}

function ColumnScroller({ hasOverflow, headerSize, children }) {
  const styles = useStyles();
  const [isAtEnd, setIsAtEnd] = useState(false);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    setIsAtEnd(contentOffset.x + layoutMeasurement.width >= contentSize.width - 1);
  }

  return (
    <View style={styles.scroller}>
      <ScrollView
        horizontal
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        contentContainerStyle={styles.table}
      >
        {children}
      </ScrollView>
      {hasOverflow && (
        <View style={styles.scrollCue}>
          <View style={[styles.row, headerSize]}>
            <Glyph name={isAtEnd ? 'back' : 'forward'} size={14} color="link" />
          </View>
        </View>
      )}
    </View>
  );
}

/**
 * A table of figures whose label column stays fixed while the others scroll. `columns` are
 * `{ key, label, abbreviation }` and `rows` are `{ key, label, caption, cells, isTotal }`. With `onSort(key)` the headers are
 * buttons, and `sort` is `{ key, isAscending }`.
 */
export function DataTable({ label, rowHeading, columns, rows, sort, onSort, labelWidth = LABEL_WIDTH_DP }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // The label column and the scrolling columns are separate views, so both need the same explicit heights.
  const rowSize = { height: (rows.some((row) => row.caption) ? CAPTIONED_ROW_HEIGHT_DP : ROW_HEIGHT_DP) * fontScale };
  const headerSize = { height: onSort ? TOUCH_TARGET_DP : 24 * fontScale };
  const widths = columns.map((column, index) =>
    Math.max(onSort ? TOUCH_TARGET_DP : 0, measureColumn(column, index, rows) * fontScale),
  );
  const [tableWidth, setTableWidth] = useState(0);
  const spareWidth = tableWidth - widths.reduce((sum, width) => sum + width, SPACING.xs);
  const labelColumnWidth = fitLabelColumn(rows, { minWidth: labelWidth, spareWidth, fontScale });
  const { cellSizes, hasOverflow } = fitColumns(widths, tableWidth - labelColumnWidth);

  return (
    <View style={styles.container} onLayout={(event) => setTableWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={{ width: labelColumnWidth }}>
        <View style={[styles.row, headerSize]}>
          <Typography variant="captionBold" color="muted">
            {rowHeading}
          </Typography>
        </View>
        {rows.map((row) => (
          <View key={row.key} style={[styles.labelCell, styles.bodyRow, rowSize]}>
            <Typography variant="smallBold" numberOfLines={2}>
              {row.label}
            </Typography>
            {Boolean(row.caption) && (
              <Typography variant="caption" color="muted" numberOfLines={1}>
                {row.caption}
              </Typography>
            )}
          </View>
        ))}
      </View>
      <ColumnScroller hasOverflow={hasOverflow} headerSize={headerSize}>
        <View role="table" aria-label={label} style={styles.table}>
          <View role="row" style={[styles.row, headerSize]}>
            {columns.map((column, index) => (
              <HeaderCell key={column.key} column={column} sort={sort} onSort={onSort} style={cellSizes[index]} />
            ))}
          </View>
          {rows.map((row) => (
            <View key={row.key} role="row" aria-label={row.label} style={[styles.row, styles.bodyRow, rowSize]}>
              {columns.map((column, index) => (
                <BodyCell
                  key={column.key}
                  text={row.cells[index]}
                  label={describeCell(row, column, index)}
                  isBold={row.isTotal || column.isTotal}
                  width={cellSizes[index].width}
                />
              ))}
            </View>
          ))}
        </View>
      </ColumnScroller>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flexDirection: 'row' },
  scroller: { flex: 1, flexDirection: 'row' },
  // Sits in the padding of the surrounding panel.
  scrollCue: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    borderLeftWidth: 1,
    borderLeftColor: palette.edge,
  },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  labelCell: { justifyContent: 'center' },
  bodyRow: { borderTopWidth: 1, borderTopColor: palette.edge },
  cellText: { paddingRight: 6, textAlign: 'right', fontVariant: ['tabular-nums'] },
  sortButton: { justifyContent: 'center' },
}));
