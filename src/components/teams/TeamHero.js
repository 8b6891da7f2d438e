import { formatQuotient } from '../../models/figures';
import { computeWinLossRecord, formatWinLossRecord } from '../../models/game';
import { formatSeasonAndDiscipline } from '../../models/team';
import { formatCount, joinParts } from '../../utils/text';
import { HeroCard } from '../ui/HeroCard';
import { Typography } from '../ui/Typography';
import { TeamAvatar } from './TeamAvatar';

export function TeamHero({ team, playerCount, games }) {
  const record = computeWinLossRecord(games);
  return (
    <HeroCard
      eyebrow={formatSeasonAndDiscipline(team)}
      title={team.name}
      leading={<TeamAvatar team={team} size={56} />}
      figures={[
        { label: 'Record', value: formatWinLossRecord(record) },
        { label: 'For', value: formatQuotient(record.goalsFor, record.gameCount, 1) },
        { label: 'Against', value: formatQuotient(record.goalsAgainst, record.gameCount, 1) },
      ]}
    >
      <Typography variant="small" color="onHeroMuted">
        {joinParts(team.shortName, formatCount(playerCount, 'player'), team.homeField && `Home: ${team.homeField}`)}
      </Typography>
    </HeroCard>
  );
}
