import { useServiceContext } from '../../../src/context/ServiceContext';
import { useStoreQuery } from '../../../src/hooks/queries/useStoreQuery';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { FORMAT_PRESETS, PERIOD_COUNT_RANGE, PERIOD_LENGTH_RANGE_MIN } from '../../../src/models/gameFormat';
import { STARTING_SCORE_RANGE } from '../../../src/models/live/liveSession';
import { DISCIPLINE_LABELS } from '../../../src/models/team';
import { getLiveSetup } from '../../../src/services/live/liveQueryService';
import { toOptions } from '../../../src/utils/collections';
import { ChoicePill } from '../../components/ChoicePill';
import { LargeStepper } from '../../components/LargeStepper';
import { Pill } from '../../components/Pill';
import { RoundList } from '../../components/RoundList';
import { RoundQueryBoundary } from '../../components/RoundQueryBoundary';
import { resetStack } from '../../navigation/resetStack';
import { startLiveGame } from '../../services/scorebookService';
import { GoalkeeperPill } from './GoalkeeperPill';

const formatPeriods = ({ periods, periodLengthMin }) => `${periods} × ${periodLengthMin} min`;

const PRESET_OPTIONS = FORMAT_PRESETS.map(({ label, ...format }) => ({
  value: format,
  label,
  description: formatPeriods(format),
}));

function SetupRows({ gameId, players, setup, navigation }) {
  const context = useServiceContext();
  const changeSetup = (changes) => navigation.setParams({ setup: { ...setup, ...changes } });
  const getFieldProps = (field) => ({ value: setup[field], onChange: (value) => changeSetup({ [field]: value }) });
  const [submitSetup] = useAsyncAction(async () => {
    const session = await startLiveGame(context, gameId, setup);
    resetStack(navigation, 'LiveDial', { gameId, sessionId: session.id });
  });

  return (
    <>
      <Pill label="Start scoring" detail={formatPeriods(setup)} icon="play" variant="primary" onPress={submitSetup} />
      <ChoicePill
        label="Format"
        icon="live"
        options={PRESET_OPTIONS}
        value={PRESET_OPTIONS.find((option) => option.description === formatPeriods(setup))?.value}
        onChange={changeSetup}
      />
      <ChoicePill label="Rules" icon="coach" options={toOptions(DISCIPLINE_LABELS)} {...getFieldProps('discipline')} />
      <GoalkeeperPill
        goalkeepers={players.filter((player) => player.role === 'goalkeeper')}
        {...getFieldProps('startGoalkeeperId')}
      />
      <LargeStepper label="Periods" {...PERIOD_COUNT_RANGE} {...getFieldProps('periods')} />
      <LargeStepper label="Minutes a period" {...PERIOD_LENGTH_RANGE_MIN} {...getFieldProps('periodLengthMin')} />
      <LargeStepper
        label="Overtime minutes"
        {...PERIOD_LENGTH_RANGE_MIN}
        value={setup.overtimeLengthsMin[0]}
        onChange={(lengthMin) => changeSetup({ overtimeLengthsMin: [lengthMin] })}
      />
      <LargeStepper label="Our starting score" {...STARTING_SCORE_RANGE} {...getFieldProps('startOur')} />
      <LargeStepper label="Their starting score" {...STARTING_SCORE_RANGE} {...getFieldProps('startTheir')} />
    </>
  );
}

export function LiveSetupScreen({ navigation, route }) {
  const { gameId, setup } = route.params;
  const openPlayerPicker = () => navigation.navigate('PlayerPicker', { gameId });
  return (
    <RoundQueryBoundary query={useStoreQuery('liveSetup', getLiveSetup, gameId)}>
      {({ players, defaults }) => (
        <RoundList title="Live setup" onBack={navigation.goBack}>
          {players.length === 0 ? (
            <Pill label="Choose Tracked Players" icon="addPlayer" variant="primary" onPress={openPlayerPicker} />
          ) : (
            <SetupRows
              gameId={gameId}
              players={players}
              setup={setup ?? { ...defaults, trackedPlayerIds: players.map((player) => player.id) }}
              navigation={navigation}
            />
          )}
        </RoundList>
      )}
    </RoundQueryBoundary>
  );
}
