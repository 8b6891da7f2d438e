import { formatWinLossRecord } from '../../models/game';
import { formatCount, joinParts } from '../../utils/text';
import { ListCard } from '../ui/ListCard';
import { Typography } from '../ui/Typography';
import { TeamAvatar } from './TeamAvatar';

/** `team` is an item of listTeamSummaries. */
export function TeamListCard({ team, ...cardProps }) {
  const { winLossRecord } = team;
  return (
    <ListCard
      title={team.name}
      subtitle={joinParts(team.season, formatCount(team.playerCount, 'player'))}
      leading={<TeamAvatar team={team} />}
      trailing={
        winLossRecord.gameCount > 0 && <Typography variant="number">{formatWinLossRecord(winLossRecord)}</Typography>
      }
      {...cardProps}
    />
  );
}
