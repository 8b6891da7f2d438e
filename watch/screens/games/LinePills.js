import { getLineErrors } from '../../../src/models/gameForm/formChecks';
import { summarizeCounters } from '../../../src/models/live/actionText';
import { comparePlayersByJersey, formatPlayerLabel } from '../../../src/models/player';
import { Pill } from '../../components/Pill';

function LinePill({ line, player, onPress }) {
  const [error] = Object.values(getLineErrors(line));
  const summary = line.didNotPlay ? 'Did not play' : summarizeCounters(player ? line.role : 'team', line);
  return (
    <Pill
      label={formatPlayerLabel(player)}
      detail={error ?? summary}
      variant={error ? 'danger' : 'tinted'}
      onPress={onPress}
    />
  );
}

/** A game's lines in jersey order, then the Team line. Each shows its main counters, or the rule that it breaks. */
export function LinePills({ lines, playersById, onOpenLine }) {
  const playerLines = lines
    .filter((line) => line.playerId)
    .sort((left, right) => comparePlayersByJersey(playersById[left.playerId], playersById[right.playerId]));
  return [...playerLines, ...lines.filter((line) => !line.playerId)].map((line) => (
    <LinePill key={line.id} line={line} player={playersById[line.playerId]} onPress={() => onOpenLine(line.playerId)} />
  ));
}
