import { useState } from 'react';
import { toggleItem } from '../../utils/collections';
import { filterBySearch, formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { CheckboxRow } from '../ui/ToggleRows';
import { isLongList, ListDialogCard } from './ListDialogCard';

/**
 * Lets the user choose several of `items` to add, and calls `onConfirm` with their ids in the order chosen. `search` is
 * `{ placeholder, getText }`, `emptyState` is EmptyState's props, and `renderRow(item, { value, onChange })` is a row.
 */
export function ChecklistDialog({ noun, items, search, emptyState, renderRow, onConfirm, ...cardProps }) {
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const isLong = isLongList(items);
  const matches = filterBySearch(items, searchText, search.getText);
  const selectedIdSet = new Set(selectedIds);

  function setAllSelected(isSelected) {
    const matchIds = new Set(matches.map((item) => item.id));
    const otherIds = selectedIds.filter((id) => !matchIds.has(id));
    setSelectedIds(isSelected ? [...otherIds, ...matchIds] : otherIds);
  }

  const renderItem = (item) =>
    renderRow(item, {
      value: selectedIdSet.has(item.id),
      onChange: () => setSelectedIds((ids) => toggleItem(ids, item.id)),
    });
  const confirmButton = (
    <Button
      label={selectedIds.length === 0 ? 'Add' : `Add ${formatCount(selectedIds.length, noun)}`}
      disabled={selectedIds.length === 0}
      onPress={() => onConfirm(selectedIds)}
    />
  );
  return (
    <ListDialogCard
      isLong={isLong}
      items={matches}
      renderItem={renderItem}
      emptyState={<EmptyState {...emptyState} />}
      confirmButton={confirmButton}
      {...cardProps}
    >
      {isLong && (
        <SearchField
          label={`Search ${noun}s`}
          placeholder={search.placeholder}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      {matches.length > 1 && (
        <CheckboxRow
          label="Select all"
          value={matches.every((item) => selectedIdSet.has(item.id))}
          onChange={setAllSelected}
        />
      )}
    </ListDialogCard>
  );
}
