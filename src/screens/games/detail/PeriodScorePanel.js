import { DataTable } from '../../../components/ui/DataTable';
import { Panel } from '../../../components/ui/Panel';
import { buildPeriodTable } from '../../../models/boxScore';
import { getOpponentLabel } from '../../../models/game';
import { computeScoreByPeriod } from '../../../models/gameEvent';
import { getTeamLabel } from '../../../models/team';

const TEAM_COLUMN_WIDTH_DP = 96;

export function PeriodScorePanel({ detail: { game, team, events } }) {
  const tally = computeScoreByPeriod(game, events);
  if (!tally) return null;
  const table = buildPeriodTable({
    tally,
    score: game,
    teamLabel: getTeamLabel(team),
    opponentLabel: getOpponentLabel(game),
  });
  return (
    <Panel isCompact>
      <DataTable label="Score by period" labelWidth={TEAM_COLUMN_WIDTH_DP} {...table} />
    </Panel>
  );
}
