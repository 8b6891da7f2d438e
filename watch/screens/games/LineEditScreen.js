import { useState } from 'react';
import { getLineErrors } from '../../../src/models/gameForm/formChecks';
import { partitionStats } from '../../../src/models/gameForm/formStats';
import { formatPlayerLabel } from '../../../src/models/player';
import { getStatLineHints } from '../../../src/models/statLine';
import { ROLE_LABELS } from '../../../src/models/stats';
import { toOptions } from '../../../src/utils/collections';
import { ChoicePill } from '../../components/ChoicePill';
import { LargeStepper } from '../../components/LargeStepper';
import { ListMessage } from '../../components/ListText';
import { Pill, TogglePill } from '../../components/Pill';
import { RoundList } from '../../components/RoundList';
import { useAutosave } from '../../hooks/useAutosave';
import { saveLineChanges } from '../../services/scorebookService';
import { GameBoundary } from './GameBoundary';

const EXTRA_STEPS = { minutes: [{ amount: 10, text: '10' }], seconds: [{ amount: 10, text: '10' }] };

function LineRows({ line, isRoleLocked, isExpanded, navigation }) {
  const saveChanges = useAutosave(saveLineChanges, { gameId: line.gameId, playerId: line.playerId });
  const errors = getLineErrors(line);
  const hints = getStatLineHints(line);
  const { primaryStats, secondaryStats } = partitionStats(line.role);
  // Keeps a stepper visible after it is stepped down to 0.
  const [initialLine] = useState(line);
  const isShown = ({ key }) => isExpanded || initialLine[key] > 0 || line[key] > 0 || key in errors;

  return (
    <>
      {[...primaryStats, ...secondaryStats.filter(isShown)].map(({ key, label }) => (
        <LargeStepper
          key={key}
          label={label}
          value={line[key]}
          error={errors[key]}
          hint={hints[key]}
          extraSteps={EXTRA_STEPS[key]}
          onChange={(value) => saveChanges({ [key]: value })}
        />
      ))}
      {!isExpanded && (
        <Pill label="More stats" icon="more" onPress={() => navigation.setParams({ isExpanded: true })} />
      )}
      <Pill label="Done" icon="check" variant="primary" onPress={navigation.goBack} />
      {line.playerId && (
        <>
          <ChoicePill
            label="Role"
            options={toOptions(ROLE_LABELS)}
            value={line.role}
            disabled={isRoleLocked}
            onChange={(role) => saveChanges({ role })}
          />
          <TogglePill
            label="Did not play"
            detail={hints.didNotPlay}
            isChecked={line.didNotPlay}
            onChange={(didNotPlay) => saveChanges({ didNotPlay })}
          />
        </>
      )}
    </>
  );
}

export function LineEditScreen({ navigation, route }) {
  const { gameId, playerId, isExpanded = false } = route.params;

  function renderEditor({ lines, playersById, lockedPlayerIds }) {
    const line = lines.find((candidate) => candidate.playerId === playerId);
    const isRoleLocked = lockedPlayerIds.includes(playerId);
    return (
      <RoundList title={line ? formatPlayerLabel(playersById[playerId]) : 'Not found'} onBack={navigation.goBack}>
        {line ? (
          <LineRows line={line} isRoleLocked={isRoleLocked} isExpanded={isExpanded} navigation={navigation} />
        ) : (
          <ListMessage>This player is no longer in the game.</ListMessage>
        )}
      </RoundList>
    );
  }

  return <GameBoundary gameId={gameId}>{renderEditor}</GameBoundary>;
}
