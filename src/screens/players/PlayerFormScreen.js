import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFooter, ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { Columns } from '../../components/ui/Columns';
import { Panel } from '../../components/ui/Panel';
import { TextField } from '../../components/ui/TextField';
import { useServiceContext } from '../../context/ServiceContext';
import { usePlayerSnapshot } from '../../hooks/queries/usePlayers';
import { useForm } from '../../hooks/useForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRecordId } from '../../hooks/useRecordId';
import { HAND_LABELS, PLAYER_DEFAULTS, POSITION_LABELS } from '../../models/player';
import { playerInputSchema } from '../../models/schemas/playerSchema';
import { savePlayer } from '../../services/playerService';
import { toOptions } from '../../utils/collections';

function PlayerForm({ player }) {
  const context = useServiceContext();
  const id = useRecordId(player?.id);
  const form = useForm(playerInputSchema, player ?? PLAYER_DEFAULTS);
  const [submitForm, isSaving] = useFormSubmit({
    form,
    saveChanges: () => savePlayer(context, { id, ...form.changes }),
  });

  return (
    <>
      <ScrollBody>
        <Panel>
          <Columns>
            <TextField
              label="First name"
              autoCapitalize="words"
              autoCorrect={false}
              {...form.getFieldProps('firstName')}
            />
            <TextField
              label="Last name"
              autoCapitalize="words"
              autoCorrect={false}
              {...form.getFieldProps('lastName')}
            />
          </Columns>
          <TextField label="Jersey number" inputMode="numeric" {...form.getFieldProps('jerseyText')} />
          <ChoiceChips
            label="Position"
            isOptional
            options={toOptions(POSITION_LABELS)}
            {...form.getFieldProps('position')}
          />
          <ChoiceChips label="Hand" isOptional options={toOptions(HAND_LABELS)} {...form.getFieldProps('hand')} />
          <TextField
            label="Private notes"
            hint="Never included in reports or summaries."
            multiline
            {...form.getFieldProps('notes')}
          />
        </Panel>
      </ScrollBody>
      <ScreenFooter>
        <Button label="Save" isBusy={isSaving} onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}

export function PlayerFormScreen({ navigation, route }) {
  const playerId = route.params?.playerId;
  const playerQuery = usePlayerSnapshot(playerId);
  return (
    <ScreenFrame title={playerId ? 'Edit Player' : 'New Player'} onBack={navigation.goBack}>
      <QueryBoundary query={playerQuery}>{(player) => <PlayerForm player={player} />}</QueryBoundary>
    </ScreenFrame>
  );
}
