import { Button } from '../../../components/ui/Button';
import { ColumnKeyButton } from '../../../components/ui/ColumnKeyButton';
import { DataTable } from '../../../components/ui/DataTable';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { Panel } from '../../../components/ui/Panel';
import { buildBoxScore } from '../../../models/boxScore';
import { hasPartialShutout } from '../../../models/game';
import { formatPlayerLabel } from '../../../models/player';
import { PlayerLinePanel } from './PlayerLinePanel';

function TablePanel({ title, table }) {
  return (
    <Panel title={title} isCompact action={<ColumnKeyButton tableLabel={title} columns={table.columns} />}>
      <DataTable label={title} rowHeading="Player" {...table} />
    </Panel>
  );
}

export function BoxScoreSection({ detail, onEdit }) {
  const { game, lines, events, playersById } = detail;
  if (lines.length === 0) {
    return (
      <EmptyState icon="team" title="No players in this game" message="Add players to keep their stats.">
        <Button variant="tinted" label="Add players" icon="addPlayer" onPress={onEdit} />
      </EmptyState>
    );
  }
  const shutoutNotice = hasPartialShutout(game, lines) && (
    <Notice tone="neutral" message="A goalkeeper’s shutout here covers their own time in goal, not the full game." />
  );
  if (game.mode === 'individual' && lines.length === 1) {
    return (
      <>
        <PlayerLinePanel line={lines[0]} player={playersById[lines[0].playerId]} events={events} />
        {shutoutNotice}
      </>
    );
  }

  const { field, goalkeepers, absentPlayers } = buildBoxScore(detail);
  return (
    <>
      {field && <TablePanel title="Field" table={field} />}
      {goalkeepers && <TablePanel title="Goalkeepers" table={goalkeepers} />}
      {shutoutNotice}
      {absentPlayers.length > 0 && (
        <Panel title="Did not play" subtitle={absentPlayers.map(formatPlayerLabel).join(', ')} />
      )}
    </>
  );
}
