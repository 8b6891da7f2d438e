import { useState } from 'react';
import { useListSelection } from '../../hooks/useListSelection';
import { filterBySearch } from '../../utils/text';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { QueryBoundary } from './QueryBoundary';
import { RecordList } from './RecordList';
import { ScreenFrame } from './ScreenFrame';
import { SplitLayout } from './SplitLayout';

/**
 * A screen that lists the records of `query` under a search field, beside the selected one's detail on a wide layout.
 * - `search` is `{ label, placeholder, getText, emptyState }`.
 * - `detail` is `{ Component, routeName, paramName, placeholder }`; `Component` gets the id as the prop `paramName`.
 * - `renderCard(record, { isSelected, onPress })` renders one row, and `renderHeader(records)` what stands above.
 */
export function SearchableListLayout({ title, onBack, query, search, detail, emptyState, renderHeader, renderCard }) {
  const { Component, routeName, paramName, placeholder } = detail;
  const [searchText, setSearchText] = useState('');
  const records = query.data ?? [];
  const matches = filterBySearch(records, searchText, search.getText);
  const { selectedId, openItem } = useListSelection({ items: matches, routeName, paramName });

  const header = (
    <>
      {renderHeader(records)}
      {records.length > 0 && (
        <SearchField
          label={search.label}
          placeholder={search.placeholder}
          value={searchText}
          onChange={setSearchText}
        />
      )}
    </>
  );
  return (
    <SplitLayout
      detail={selectedId && <Component key={selectedId} {...{ [paramName]: selectedId }} />}
      placeholder={placeholder}
    >
      <ScreenFrame title={title} onBack={onBack}>
        <QueryBoundary query={query}>
          {() => (
            <RecordList
              items={matches}
              header={header}
              emptyState={<EmptyState {...(records.length === 0 ? emptyState : search.emptyState)} />}
              renderItem={(record) =>
                renderCard(record, { isSelected: record.id === selectedId, onPress: () => openItem(record.id) })
              }
            />
          )}
        </QueryBoundary>
      </ScreenFrame>
    </SplitLayout>
  );
}
