import { getPlaySearchText } from '../../models/play/play';
import { ChecklistDialog } from '../dialogs/ChecklistDialog';
import { CheckboxRow } from '../ui/ToggleRows';

const SEARCH = { placeholder: 'Name, field or note', getText: getPlaySearchText };
const NO_PLAYS = { icon: 'tactics', title: 'No plays to add', message: 'Draw more with New Play on the Tactics tab.' };

/** Lets the user choose several of `plays`. Closes with their ids, in the order in which they were chosen. */
export function PlayChecklistDialog({ plays, onClose }) {
  return (
    <ChecklistDialog
      title="Add plays"
      noun="play"
      items={plays}
      search={SEARCH}
      emptyState={NO_PLAYS}
      renderRow={(play, rowProps) => <CheckboxRow label={play.name} {...rowProps} />}
      onConfirm={onClose}
      onCancel={onClose}
    />
  );
}
