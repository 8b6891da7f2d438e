import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { sortTable } from '../../models/season/seasonTables';
import { DataTable } from '../ui/DataTable';
import { Pager } from '../ui/Pager';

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
export function PagedTable({ label, rowHeading, table, labelWidth = 104 }) {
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
        <Pager
          text={`${startIndex + 1}–${startIndex + pageRows.length} of ${bodyRows.length}`}
          index={pageIndex}
          count={pageCount}
          previousLabel={`${label}: previous page`}
          nextLabel={`${label}: next page`}
          onChange={setRequestedPageIndex}
        />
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
