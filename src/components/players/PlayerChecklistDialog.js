import { formatJerseyAndName, getPlayerSearchText, POSITION_LABELS } from '../../models/player';
import { ChecklistDialog } from '../dialogs/ChecklistDialog';
import { CheckboxRow } from '../ui/ToggleRows';

const SEARCH = { placeholder: 'Name or number', getText: getPlayerSearchText };
const NO_PLAYERS = { icon: 'player', title: 'No players to add' };

export function PlayerCheckboxRow({ player, ...rowProps }) {
  return (
    <CheckboxRow label={formatJerseyAndName(player)} description={POSITION_LABELS[player.position]} {...rowProps} />
  );
}

/** Lets the user choose several of `players`. Closes with the chosen ids, in the order of `players`. */
export function PlayerChecklistDialog({ title, players, onClose }) {
  function confirmSelection(selectedIds) {
    const selectedIdSet = new Set(selectedIds);
    onClose(players.map((player) => player.id).filter((id) => selectedIdSet.has(id)));
  }

  return (
    <ChecklistDialog
      title={title}
      noun="player"
      items={players}
      search={SEARCH}
      emptyState={NO_PLAYERS}
      renderRow={(player, rowProps) => <PlayerCheckboxRow player={player} {...rowProps} />}
      onConfirm={confirmSelection}
      onCancel={onClose}
    />
  );
}
