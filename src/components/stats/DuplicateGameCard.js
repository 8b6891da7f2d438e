import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDuplicateChoice } from '../../hooks/useDuplicateChoice';
import { formatScore, getOpponentLabel, hasScore, NO_SCORE_LABEL } from '../../models/game';
import { formatLongDate } from '../../models/localDate';
import { formatFullName } from '../../models/player';
import { Badge } from '../ui/Badge';
import { ChoiceChips } from '../ui/ChoiceChips';
import { LinkRow } from '../ui/MenuRow';
import { Panel } from '../ui/Panel';

const COUNT_OPTIONS = [
  { value: true, label: 'One match' },
  { value: false, label: 'Separate games' },
];

function getGameLabel(game, playersById) {
  if (game.mode === 'coach') return 'Coach game';
  const player = playersById[game.playerIds[0]];
  return player ? `${formatFullName(player)}’s game` : 'Individual game';
}

function GameLink({ game, playersById }) {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon={game.mode === 'coach' ? 'coach' : 'player'}
      label={getGameLabel(game, playersById)}
      description={hasScore(game) ? formatScore(game) : NO_SCORE_LABEL}
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
    />
  );
}

export function DuplicateGameCard({ duplicate }) {
  const { game, primaryGame, playersById, isCountedOnce, needsReview } = duplicate;
  const [saveChoice] = useDuplicateChoice();
  return (
    <Panel
      title={`vs ${getOpponentLabel(primaryGame)}`}
      subtitle={formatLongDate(game.date)}
      action={needsReview && <Badge label="Counted twice" tone="warning" />}
    >
      <View>
        <GameLink game={primaryGame} playersById={playersById} />
        <GameLink game={game} playersById={playersById} />
      </View>
      <ChoiceChips
        label="Count as"
        options={COUNT_OPTIONS}
        value={needsReview ? null : isCountedOnce}
        onChange={(value) => saveChoice([game.id], value)}
      />
    </Panel>
  );
}
