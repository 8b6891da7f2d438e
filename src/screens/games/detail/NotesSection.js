import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Panel } from '../../../components/ui/Panel';
import { Typography } from '../../../components/ui/Typography';
import { sortLinesByJersey } from '../../../models/game';
import { formatPlayerLabel } from '../../../models/player';

export function NotesSection({ detail: { game, lines, playersById }, onEdit }) {
  const lineNotes = sortLinesByJersey(lines, playersById).map((line) => ({
    key: line.id,
    title: formatPlayerLabel(playersById[line.playerId]),
    text: line.notes.trim(),
  }));
  const notes = [{ key: game.id, title: 'Game notes', text: game.notes.trim() }, ...lineNotes].filter(
    (note) => note.text,
  );

  if (notes.length === 0) {
    return (
      <EmptyState
        icon="notes"
        title="No notes yet"
        message="Keep what you saw on rides and clears, and what to practice."
      >
        <Button variant="tinted" label="Add notes" icon="edit" onPress={onEdit} />
      </EmptyState>
    );
  }
  return notes.map(({ key, title, text }) => (
    <Panel key={key} title={title}>
      <Typography selectable>{text}</Typography>
    </Panel>
  ));
}
