import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { formatJerseyAndName, getPlayerSearchText, POSITION_LABELS } from '../../models/player';
import { toggleItem } from '../../utils/collections';
import { filterBySearch, formatCount } from '../../utils/text';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { CheckboxRow } from '../ui/ToggleRows';
import { Typography } from '../ui/Typography';

export function PlayerCheckboxRow({ player, ...rowProps }) {
  const position = (
    <Typography variant="small" color="muted">
      {POSITION_LABELS[player.position]}
    </Typography>
  );
  return <CheckboxRow label={formatJerseyAndName(player)} trailing={position} {...rowProps} />;
}

/** Lets the user choose several of `players`. Closes with the chosen ids, in the order of `players`. */
export function PlayerChecklistDialog({ title, players, onClose }) {
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const matches = filterBySearch(players, query, getPlayerSearchText);
  const matchIds = new Set(matches.map((player) => player.id));
  const selectedIdSet = new Set(selectedIds);

  function setAllSelected(isSelected) {
    const otherIds = selectedIds.filter((id) => !matchIds.has(id));
    setSelectedIds(isSelected ? [...otherIds, ...matchIds] : otherIds);
  }

  const confirmButton = (
    <Button
      label={`Add ${formatCount(selectedIds.length, 'player')}`}
      disabled={selectedIds.length === 0}
      onPress={() => onClose(players.map((player) => player.id).filter((id) => selectedIdSet.has(id)))}
    />
  );
  return (
    <DialogCard title={title} hasOwnList onCancel={onClose} confirmButton={confirmButton}>
      <SearchField label="Search players" placeholder="Name, number or position" value={query} onChange={setQuery} />
      {matches.length > 0 && (
        <CheckboxRow
          label="Select all"
          value={matches.every((player) => selectedIdSet.has(player.id))}
          onChange={setAllSelected}
        />
      )}
      <FlashList
        data={matches}
        keyExtractor={(player) => player.id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="player" title="No players to add" />}
        renderItem={({ item: player }) => (
          <PlayerCheckboxRow
            player={player}
            value={selectedIdSet.has(player.id)}
            onChange={() => setSelectedIds((ids) => toggleItem(ids, player.id))}
          />
        )}
      />
    </DialogCard>
  );
}
