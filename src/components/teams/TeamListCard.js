import { formatCount, joinParts } from '../../utils/text';
import { ListCard } from '../ui/ListCard';
import { TeamAvatar } from './TeamAvatar';

/** `team` is an item of listTeamsWithRosters. */
export function TeamListCard({ team, ...cardProps }) {
  return (
    <ListCard
      title={team.name}
      subtitle={joinParts(team.season, formatCount(team.roster.length, 'player'))}
      leading={<TeamAvatar team={team} />}
      {...cardProps}
    />
  );
}
