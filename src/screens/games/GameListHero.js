import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { HeroCard } from '../../components/ui/HeroCard';
import { formatQuotient, NO_VALUE } from '../../models/figures';
import { formatScore, formatWinLossRecord } from '../../models/game';
import { summarizeCurrentSeason } from '../../models/gameList';
import { formatShortDate } from '../../models/localDate';
import { createUnknownPlayer, formatFullName } from '../../models/player';

const INTRODUCTIONS = {
  individual: { eyebrow: 'Individual scorebook', title: 'Follow one player' },
  coach: { eyebrow: 'Team scorebook', title: 'Track the whole roster' },
};

function describeTeamSeason({ subjectId, season, record }, teamsById) {
  return {
    eyebrow: season,
    title: teamsById[subjectId]?.name ?? 'Team games',
    figures: [
      { label: 'Record', value: formatWinLossRecord(record) },
      { label: 'For', value: formatQuotient(record.goalsFor, record.gameCount, 1) },
      { label: 'Against', value: formatQuotient(record.goalsAgainst, record.gameCount, 1) },
    ],
  };
}

function describePlayerSeason({ subjectId, season, gameCount, record, lastGame, nextGame }, playersById, today) {
  return {
    eyebrow: season,
    title: formatFullName(playersById[subjectId] ?? createUnknownPlayer(subjectId)),
    figures: [
      { label: 'Games', value: gameCount },
      { label: 'Record', value: formatWinLossRecord(record) },
      nextGame
        ? { label: 'Next', value: formatShortDate(nextGame.date, today) }
        : { label: 'Last', value: lastGame ? formatScore(lastGame) : NO_VALUE },
    ],
  };
}

function getHeroProps(mode, { games, playersById, teamsById }, today) {
  const summary = summarizeCurrentSeason(games, today);
  if (!summary) return INTRODUCTIONS[mode];
  return mode === 'coach' ? describeTeamSeason(summary, teamsById) : describePlayerSeason(summary, playersById, today);
}

export function GameListHero({ mode, gameList, today }) {
  const navigation = useNavigation();
  return (
    <HeroCard {...getHeroProps(mode, gameList, today)}>
      <Columns>
        <Button label="New Game" icon="add" onPress={() => navigation.navigate('GameForm', { mode })} />
        <Button
          variant="hero"
          label="Live Scoring"
          icon="live"
          onPress={() => navigation.navigate('LiveStart', { mode })}
        />
      </Columns>
    </HeroCard>
  );
}
