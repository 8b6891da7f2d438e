import { formatScore } from '../../../src/models/game';
import { saveGame } from '../../../src/services/gameService';
import { DualStepperDial } from '../../components/DualStepperDial';
import { useAutosave } from '../../hooks/useAutosave';
import { GameBoundary } from './GameBoundary';

const SCORE_LABELS = { ourScore: 'Our score', theirScore: 'Their score' };

export function ScoreEditScreen({ navigation, route }) {
  const { gameId } = route.params;
  const saveChanges = useAutosave(saveGame, { id: gameId });

  function renderDial({ game }) {
    const columns = Object.entries(SCORE_LABELS).map(([field, label]) => ({
      label,
      text: game[field],
      isAtMinimum: game[field] === 0,
      onStep: (step) => saveChanges({ [field]: game[field] + step }),
    }));
    return (
      <DualStepperDial
        title="Us – Them"
        valueLabel={`Score ${formatScore(game)}`}
        columns={columns}
        onBack={navigation.goBack}
        onDone={navigation.goBack}
      />
    );
  }

  return <GameBoundary gameId={gameId}>{renderDial}</GameBoundary>;
}
