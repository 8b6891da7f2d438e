import { useNavigation } from '@react-navigation/native';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { PlayerActions } from '../../components/players/PlayerActions';
import { PlayerAvatar } from '../../components/players/PlayerAvatar';
import { PlayerOverview } from '../../components/players/PlayerOverview';
import { ProfileGameCard } from '../../components/profiles/ProfileGameCard';
import { ProfileHero } from '../../components/profiles/ProfileHero';
import { ProfileTabs } from '../../components/profiles/ProfileTabs';
import { PlayerShareButton } from '../../components/reports/PlayerShareButton';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Typography } from '../../components/ui/Typography';
import { usePlayerProfile } from '../../hooks/queries/usePlayers';
import { formatFullName, formatJerseyAndPosition, HAND_LABELS } from '../../models/player';

function PlayerProfile({ player, teams, games }) {
  const navigation = useNavigation();
  const playerId = player.id;
  const openGameForm = () => navigation.navigate('GameForm', { mode: 'individual', playerId });
  const tabs = [
    { label: 'Profile', content: <PlayerOverview player={player} teams={teams} /> },
    {
      label: 'Games',
      content: !player.deleted && <Button variant="tinted" icon="add" label="New Game" onPress={openGameForm} />,
      items: games,
      renderItem: (game) => <ProfileGameCard game={game} />,
      emptyState: <EmptyState icon="table" title="No games yet" message="Log a game to start this player’s career." />,
    },
  ];

  return (
    <ProfileTabs label="Player sections" tabs={tabs}>
      <ProfileHero
        player={player}
        eyebrow={formatJerseyAndPosition(player)}
        title={formatFullName(player)}
        leading={<PlayerAvatar player={player} size={player.photoUri ? 80 : 56} />}
        badges={[player.hand && { label: `Hand: ${HAND_LABELS[player.hand]}`, tone: 'info' }]}
      >
        <Typography variant="small" color="onHeroMuted">
          Career totals
        </Typography>
        {games.length > 0 && (
          <Columns>
            <Button
              icon="stats"
              label="Career stats"
              onPress={() => navigation.navigate('PlayerStats', { playerId })}
            />
            <PlayerShareButton playerId={playerId} variant="hero" />
          </Columns>
        )}
      </ProfileHero>
      {player.deleted && <Notice message="This player was deleted. Past games, stats and awards keep their name." />}
    </ProfileTabs>
  );
}

/** The detail pane on a tablet, and the body of PlayerDetailScreen on a phone. */
export function PlayerDetail({ playerId, onBack }) {
  const profileQuery = usePlayerProfile(playerId);
  const player = profileQuery.error ? null : profileQuery.data?.player;
  const actions = player && !player.deleted && <PlayerActions player={player} onDeleted={onBack} />;
  return (
    <ScreenFrame title="Player" onBack={onBack} actions={actions}>
      <QueryBoundary query={profileQuery} missingTitle="This player no longer exists">
        {(profile) => <PlayerProfile {...profile} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

export function PlayerDetailScreen({ navigation, route }) {
  return <PlayerDetail playerId={route.params.playerId} onBack={navigation.goBack} />;
}
