import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { sortTable } from '../../models/season/seasonTables';
import { IconButton } from '../ui/Button';
import { DataTable } from '../ui/DataTable';
import { Typography } from '../ui/Typography';

// DataTable mounts every cell, so the page size bounds the cost of a sort.
const PAGE_SIZE = 40;
const WIDE_LABEL_WIDTH_DP = 176;
const MAX_LABEL_WIDTH_RATIO = 0.42;

/** A header cycles through highest first, lowest first and the table's own order. */
function getNextSort(sort, key) {
  if (sort?.key !== key) return { key, isAscending: false };
  return sort.isAscending ? null : { key, isAscending: true };
}

/** A sortable DataTable that shows a long `table` one page at a time. The total is on every page. */
export function PagedTable({ label, rowHeading, table, labelWidth = 116 }) {
  const isWideLayout = useIsWideLayout();
  const { width, fontScale } = useWindowDimensions();
  const [sort, setSort] = useState(null);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  const { columns, rows } = sortTable(table, sort);
  const bodyRows = rows.filter((row) => !row.isTotal);
  const pageCount = Math.ceil(bodyRows.length / PAGE_SIZE);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const startIndex = pageIndex * PAGE_SIZE;
  const pageRows = bodyRows.slice(startIndex, startIndex + PAGE_SIZE);

  function changeSort(key) {
    setSort(getNextSort(sort, key));
    setRequestedPageIndex(0);
  }

  return (
    <View>
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="back"
            label={`${label}: previous page`}
            isOutlined
            disabled={pageIndex === 0}
            onPress={() => setRequestedPageIndex(pageIndex - 1)}
          />
          <Typography variant="smallBold" color="muted" aria-live="polite">
            {`${startIndex + 1}–${startIndex + pageRows.length} of ${bodyRows.length}`}
          </Typography>
          <IconButton
            icon="forward"
            label={`${label}: next page`}
            isOutlined
            disabled={pageIndex === pageCount - 1}
            onPress={() => setRequestedPageIndex(pageIndex + 1)}
          />
        </View>
      )}
      <DataTable
        label={label}
        rowHeading={rowHeading}
        labelWidth={Math.min(
          isWideLayout ? WIDE_LABEL_WIDTH_DP : labelWidth,
          (MAX_LABEL_WIDTH_RATIO * width) / fontScale,
        )}
        columns={columns}
        rows={[...pageRows, ...rows.filter((row) => row.isTotal)]}
        sort={sort}
        onSort={changeSort}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
