import { useState } from 'react';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Field } from '../../../components/ui/Field';
import { Notice } from '../../../components/ui/Notice';
import { Panel } from '../../../components/ui/Panel';
import { LOCKED_MESSAGE, sortLinesByJersey } from '../../../models/game';
import { partitionStats } from '../../../models/gameForm/formStats';
import { addTeamLine } from '../../../models/gameForm/formValues';
import { getLineKey, hasGoalkeeperCounters, sumCounters } from '../../../models/statLine';
import { STATS_BY_KEY } from '../../../models/stats';
import { ColumnSelector } from './ColumnSelector';
import { AddPlayerButtons } from './AddPlayerButtons';
import { StatTableRow } from './StatTableRow';

const LINEUP_COLUMN = { key: 'lineup', label: 'Lineup' };
const GOALKEEPER_COLUMN = { key: 'goalkeepers', label: 'In goal' };

const NO_PLAYERS = {
  icon: 'team',
  title: 'No players in this game',
  message: 'Choose a team under Details, or add players here.',
};
const NO_GOALKEEPERS = {
  icon: 'player',
  title: 'No goalkeeper in this game',
  message: 'Under Lineup, tap a player and change their role.',
};

function listColumns(discipline) {
  const { primaryStats, secondaryStats } = partitionStats('field', discipline);
  return [LINEUP_COLUMN, GOALKEEPER_COLUMN, ...primaryStats, ...secondaryStats.filter((stat) => stat.role === 'field')];
}

/** A coach game's lines, one column at a time: every player has a stepper for the selected counter. */
export function StatTable({ form: { values, team, playersById, lockedPlayerIds, applyEdit }, rosterActions }) {
  const [columnKey, setColumnKey] = useState(LINEUP_COLUMN.key);
  const stat = STATS_BY_KEY[columnKey];
  const isLineup = columnKey === LINEUP_COLUMN.key;
  const isGoalkeeping = columnKey === GOALKEEPER_COLUMN.key;
  const lines = sortLinesByJersey(values.lines, playersById).filter(
    (line) => !isGoalkeeping || line.role === 'goalkeeper' || hasGoalkeeperCounters(line),
  );
  const hasTeamLine = values.lines.some((line) => line.playerId === null);

  return (
    <>
      {values.lines.length > 0 && (
        <ColumnSelector columns={listColumns(team?.discipline)} value={columnKey} onChange={setColumnKey} />
      )}
      {/* The counters share one key, so that moving between them keeps the scroll position. */}
      <ScrollBody key={stat ? 'counter' : columnKey}>
        {isLineup && lockedPlayerIds.length > 0 && <Notice tone="neutral" icon="lock" message={LOCKED_MESSAGE} />}
        {lines.length === 0 && <EmptyState {...(isGoalkeeping ? NO_GOALKEEPERS : NO_PLAYERS)} />}
        {isLineup && <AddPlayerButtons rosterActions={rosterActions} />}
        {lines.length > 0 && (
          <Panel
            isCompact
            title={stat?.label}
            action={stat && <Badge label={`Total ${sumCounters(lines)[stat.key]}`} />}
          >
            {lines.map((line, index) => (
              <StatTableRow
                key={getLineKey(line.playerId)}
                line={line}
                player={playersById[line.playerId]}
                stat={stat}
                discipline={team?.discipline}
                isLocked={lockedPlayerIds.includes(line.playerId)}
                hasLineupControls={isLineup}
                hasDivider={index > 0}
                isInitiallyExpanded={isGoalkeeping && index === 0}
                applyEdit={applyEdit}
              />
            ))}
          </Panel>
        )}
        {!hasTeamLine && !isGoalkeeping && (
          <Field hint="The Team line holds what belongs to no player, such as a team turnover or a clear.">
            <Button variant="secondary" icon="add" label="Add Team line" onPress={() => applyEdit(addTeamLine)} />
          </Field>
        )}
      </ScrollBody>
    </>
  );
}
