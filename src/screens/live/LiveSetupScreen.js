import { useNavigation } from '@react-navigation/native';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFooter, ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FieldMessage } from '../../components/ui/Field';
import { HeroCard } from '../../components/ui/HeroCard';
import { Panel } from '../../components/ui/Panel';
import { Stepper } from '../../components/ui/Stepper';
import { SwitchRow } from '../../components/ui/ToggleRows';
import { useServiceContext } from '../../context/ServiceContext';
import { useLiveSetup } from '../../hooks/live/useLiveQueries';
import { useForm } from '../../hooks/useForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getOpponentLabel } from '../../models/game';
import { STARTING_SCORE_RANGE } from '../../models/live/liveSession';
import { formatLongDate } from '../../models/localDate';
import { liveSetupSchema } from '../../models/schemas/liveSessionSchema';
import { getTeamLabel } from '../../models/team';
import { startSession } from '../../services/live/liveSessionService';
import { joinParts } from '../../utils/text';
import { ExistingSessionNotice } from './setup/ExistingSessionNotice';
import { FormatPanel } from './setup/FormatPanel';
import { TrackedPlayersPanel } from './setup/TrackedPlayersPanel';

function SetupForm({ setup: { game, team, players, defaults, sessions } }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const form = useForm(liveSetupSchema, defaults);
  const hasHistory = sessions.length > 0;
  const [submitForm, isSaving] = useFormSubmit({
    form,
    saveChanges: () => startSession(context, game.id, form.values),
    onSaved: (session) => navigation.replace('LiveScoring', { sessionId: session.id, gameId: game.id }),
    // Continue has already started its session when it leaves this screen, so the exit cannot be refused.
    confirmExit: hasHistory ? () => true : undefined,
  });

  return (
    <>
      <ScrollBody>
        <HeroCard
          eyebrow={joinParts(formatLongDate(game.date), game.venue)}
          title={`${getTeamLabel(team)} vs ${getOpponentLabel(game)}`}
        />
        <FormatPanel form={form} />
        <Panel isCompact>
          <SwitchRow
            label="Track shot locations"
            description="After each shot, tap where it came from or skip it. You get a shot chart of the game."
            {...form.getFieldProps('tracksShotLocations')}
          />
        </Panel>
        <Panel title="Starting score" subtitle="For joining a game that is under way.">
          <Stepper label="Our score" {...STARTING_SCORE_RANGE} {...form.getFieldProps('startOur')} />
          <Stepper label="Their score" {...STARTING_SCORE_RANGE} {...form.getFieldProps('startTheir')} />
        </Panel>
        <TrackedPlayersPanel form={form} players={players} />
      </ScrollBody>
      <ScreenFooter>
        <ExistingSessionNotice gameId={game.id} sessions={sessions} />
        <FieldMessage error={form.submitError} />
        <Button
          label="Save setup"
          variant={hasHistory ? 'secondary' : 'primary'}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}

export function LiveSetupScreen({ navigation, route }) {
  const { gameId } = route.params;
  const setupQuery = useLiveSetup(gameId);
  const noPlayers = (
    <EmptyState
      icon="team"
      title="This game has no players yet"
      message="Add the players you want to track, then continue to live setup."
    >
      <Button
        label="Choose Tracked Players"
        onPress={() => navigation.replace('GameForm', { gameId, isLiveGame: true })}
      />
    </EmptyState>
  );
  return (
    <ScreenFrame title="Live setup" onBack={navigation.goBack}>
      <QueryBoundary query={setupQuery}>
        {(setup) => (setup.players.length > 0 ? <SetupForm setup={setup} /> : noPlayers)}
      </QueryBoundary>
    </ScreenFrame>
  );
}
