import { formatSeasonAndDiscipline } from '../../models/team';
import { formatCount, joinParts } from '../../utils/text';
import { ProfileHero } from '../profiles/ProfileHero';
import { Typography } from '../ui/Typography';
import { TeamAvatar } from './TeamAvatar';

export function TeamHero({ team, playerCount }) {
  return (
    <ProfileHero
      team={team}
      eyebrow={formatSeasonAndDiscipline(team)}
      title={team.name}
      leading={<TeamAvatar team={team} size={56} />}
    >
      <Typography variant="small" color="onHeroMuted">
        {joinParts(team.shortName, formatCount(playerCount, 'player'), team.homeField && `Home: ${team.homeField}`)}
      </Typography>
    </ProfileHero>
  );
}
