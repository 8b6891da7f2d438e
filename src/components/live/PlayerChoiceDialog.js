import { useWindowDimensions } from 'react-native';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { JerseyGrid } from './JerseyGrid';

const SIX_COLUMN_MIN_WIDTH_DP = 380;

/** Calls `onChoose({ playerId })`. The button `noPlayerLabel`, if given, chooses null. */
export function PlayerChoices({ players, selectedId, noPlayerLabel, onChoose }) {
  const maxColumnCount = useWindowDimensions().width >= SIX_COLUMN_MIN_WIDTH_DP ? 6 : 5;
  const columnCount = Math.max(1, Math.min(players.length, maxColumnCount));
  return (
    <>
      <JerseyGrid
        label="Player"
        players={players}
        columnCount={columnCount}
        selectedId={selectedId}
        onPress={(playerId) => onChoose({ playerId })}
      />
      {noPlayerLabel && <Button variant="tinted" label={noPlayerLabel} onPress={() => onChoose({ playerId: null })} />}
    </>
  );
}

export function PlayerChoiceDialog({ title, onClose, ...choiceProps }) {
  return (
    <DialogCard title={title} onCancel={onClose}>
      <PlayerChoices {...choiceProps} onChoose={onClose} />
    </DialogCard>
  );
}
