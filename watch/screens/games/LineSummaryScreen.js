import { formatPlayerLabel } from '../../../src/models/player';
import { FigureGrid } from '../../components/FigureGrid';
import { ListMessage } from '../../components/ListText';
import { RoundList } from '../../components/RoundList';
import { listSummaryFigures } from '../../models/summaryFigures';
import { GameBoundary } from './GameBoundary';

export function LineSummaryScreen({ navigation, route }) {
  const { gameId, playerId } = route.params;
  const filterByPlayer = (records) => records.filter((record) => record.playerId === playerId);
  return (
    <GameBoundary gameId={gameId}>
      {({ lines, events, playersById }) => (
        <RoundList title={formatPlayerLabel(playersById[playerId])} onBack={navigation.goBack}>
          {filterByPlayer(lines).some((line) => line.didNotPlay) && <ListMessage>Did not play</ListMessage>}
          <FigureGrid
            figures={listSummaryFigures({ lines: filterByPlayer(lines), events: filterByPlayer(events), playersById })}
          />
        </RoundList>
      )}
    </GameBoundary>
  );
}
