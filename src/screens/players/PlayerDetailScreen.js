import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PlayerActions } from '../../components/players/PlayerActions';
import { PlayerAvatar } from '../../components/players/PlayerAvatar';
import { HeroCard } from '../../components/ui/HeroCard';
import { Panel } from '../../components/ui/Panel';
import { Typography } from '../../components/ui/Typography';
import { usePlayer } from '../../hooks/queries/usePlayers';
import { formatFullName, formatJerseyAndPosition, HAND_LABELS } from '../../models/player';

/** The detail pane on a tablet, and the body of PlayerDetailScreen on a phone. */
export function PlayerDetail({ playerId, onBack }) {
  const playerQuery = usePlayer(playerId);
  const actions = playerQuery.data && <PlayerActions player={playerQuery.data} onDeleted={onBack} />;

  return (
    <ScreenFrame title="Player" onBack={onBack} actions={actions}>
      <QueryBoundary query={playerQuery} missingTitle="This player no longer exists">
        {(player) => (
          <ScrollBody>
            <HeroCard
              eyebrow={formatJerseyAndPosition(player)}
              title={formatFullName(player)}
              leading={<PlayerAvatar player={player} size={56} />}
              badges={[player.hand && { label: `Hand: ${HAND_LABELS[player.hand]}`, tone: 'info' }]}
            />
            {player.notes !== '' && (
              <Panel title="Private notes">
                <Typography>{player.notes}</Typography>
              </Panel>
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}

export function PlayerDetailScreen({ navigation, route }) {
  return <PlayerDetail playerId={route.params.playerId} onBack={navigation.goBack} />;
}
