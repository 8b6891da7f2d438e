import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { getOpponentLabel } from '../../models/game';
import { formatLongDate } from '../../models/localDate';
import { joinParts } from '../../utils/text';
import { LinkRow } from '../ui/MenuRow';
import { Panel } from '../ui/Panel';

const REASON_DESCRIPTIONS = {
  lacksLiveTotals: 'Its newer stats or score lack the totals of an applied live session.',
  becameCoachGame: 'The two versions name different players, so it is now a coach game with both.',
  becameDraft: 'A newer stat line does not add up, so it is a draft until you correct it.',
};

/** The games whose two versions conflicted in an import. `gamesToReview` is a list of `{ game, reason }`. */
export function GamesToReviewPanel({ gamesToReview }) {
  const navigation = useNavigation();
  return (
    <Panel title="Check these games" subtitle="They were changed both on this device and in the backup.">
      <View>
        {gamesToReview.map(({ game, reason }) => (
          <LinkRow
            key={`${game.id}:${reason}`}
            icon="warning"
            iconColor="warning"
            label={joinParts(`vs ${getOpponentLabel(game)}`, formatLongDate(game.date))}
            description={REASON_DESCRIPTIONS[reason]}
            onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
          />
        ))}
      </View>
    </Panel>
  );
}
