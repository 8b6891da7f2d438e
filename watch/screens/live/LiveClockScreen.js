import { useElapsedSec } from '../../../src/hooks/live/useElapsedSec';
import { formatDuration, formatPeriod, getPeriodLengthSec } from '../../../src/models/gameFormat';
import { setClock } from '../../../src/services/live/liveClockService';
import { LargeStepper } from '../../components/LargeStepper';
import { Pill } from '../../components/Pill';
import { RoundList } from '../../components/RoundList';
import { useAutosave } from '../../hooks/useAutosave';
import { LiveBoundary } from './LiveBoundary';

const TIME_STEPS = [
  { amount: 10, text: '0:10' },
  { amount: 60, text: '1:00' },
];

function ClockSteppers({ session }) {
  const period = session.currentPeriod;
  const elapsedSec = useElapsedSec(session);
  const periodLengthSec = getPeriodLengthSec(session, period);
  const saveClock = useAutosave((context, gameTime) => setClock(context, session.id, gameTime), { period });

  function changePeriod(nextPeriod) {
    saveClock({ period: nextPeriod, elapsedSec: Math.min(elapsedSec, getPeriodLengthSec(session, nextPeriod)) });
  }

  return (
    <>
      <LargeStepper
        label="Time left"
        value={periodLengthSec - elapsedSec}
        valueText={formatDuration(periodLengthSec - elapsedSec)}
        max={periodLengthSec}
        extraSteps={TIME_STEPS}
        onChange={(timeLeftSec) => saveClock({ elapsedSec: periodLengthSec - timeLeftSec })}
      />
      <LargeStepper
        label="Period"
        value={period}
        valueText={formatPeriod(session, period)}
        min={1}
        onChange={changePeriod}
      />
    </>
  );
}

export function LiveClockScreen({ navigation, route }) {
  const showDial = () => navigation.popTo('LiveDial', route.params);
  return (
    <LiveBoundary>
      {({ session }) => (
        <RoundList title="Set clock" onBack={navigation.goBack}>
          <ClockSteppers session={session} />
          <Pill label="Done" icon="check" variant="primary" onPress={showDial} />
        </RoundList>
      )}
    </LiveBoundary>
  );
}
