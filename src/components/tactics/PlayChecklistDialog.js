import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { getPlaySearchText } from '../../models/play/play';
import { toggleItem } from '../../utils/collections';
import { filterBySearch, formatCount } from '../../utils/text';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { CheckboxRow } from '../ui/ToggleRows';

/** Lets the user choose several of `plays`. Closes with their ids, in the order in which they were chosen. */
export function PlayChecklistDialog({ plays, onClose }) {
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const confirmButton = (
    <Button
      label={`Add ${formatCount(selectedIds.length, 'play')}`}
      disabled={selectedIds.length === 0}
      onPress={() => onClose(selectedIds)}
    />
  );

  return (
    <DialogCard title="Add plays" hasOwnList onCancel={onClose} confirmButton={confirmButton}>
      <SearchField label="Search plays" placeholder="Name, field or note" value={searchText} onChange={setSearchText} />
      <FlashList
        data={filterBySearch(plays, searchText, getPlaySearchText)}
        keyExtractor={(play) => play.id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="tactics" title="No plays to add" message="Draw more with New Play on the Tactics tab." />
        }
        renderItem={({ item: play }) => (
          <CheckboxRow
            label={play.name}
            value={selectedIds.includes(play.id)}
            onChange={() => setSelectedIds((ids) => toggleItem(ids, play.id))}
          />
        )}
      />
    </DialogCard>
  );
}
