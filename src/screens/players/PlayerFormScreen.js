import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FormFooter } from '../../components/layout/FormFooter';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PlayerFields } from '../../components/players/PlayerFields';
import { ImageField } from '../../components/profiles/ImageField';
import { TeamSelectField } from '../../components/teams/TeamSelectField';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { TextField } from '../../components/ui/TextField';
import { useServiceContext } from '../../context/ServiceContext';
import { usePlayerSnapshot } from '../../hooks/queries/usePlayers';
import { useForm } from '../../hooks/useForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRecordId } from '../../hooks/useRecordId';
import { formatJerseyAndName, PLAYER_DEFAULTS } from '../../models/player';
import { playerInputSchema } from '../../models/schemas/playerSchema';
import { savePlayer } from '../../services/playerService';

function PlayerForm({ player, teamId, previousPlayer, onAddAnother }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const id = useRecordId(player?.id);
  const form = useForm(playerInputSchema, { ...(player ?? PLAYER_DEFAULTS), teamId });
  const [submitForm, isSaving] = useFormSubmit({
    form,
    saveChanges: () => savePlayer(context, { ...form.changes, id, teamId: form.values.teamId }),
    onSaved: (savedPlayer, { addsAnother = false } = {}) =>
      addsAnother ? onAddAnother({ previousPlayer: savedPlayer, teamId: form.values.teamId }) : navigation.goBack(),
  });
  // On Android a keyboard that stays up from the previous screen sends no event, and would cover the footer.
  const [hasAutoFocus] = useState(() => !player && (Boolean(previousPlayer) || !Keyboard.isVisible()));
  const isFinished = Boolean(previousPlayer) && !form.isDirty;

  return (
    <>
      <ScrollBody>
        {previousPlayer && (
          <Notice tone="success" isAnnounced message={`${formatJerseyAndName(previousPlayer)} was added.`} />
        )}
        <Panel>
          <PlayerFields form={form} autoFocus={hasAutoFocus} />
          {!player && <TeamSelectField {...form.getFieldProps('teamId')} />}
          <ImageField noun="photo" {...form.getFieldProps('photoUri')} />
          <TextField
            label="Private notes"
            hint="Never included in reports or summaries."
            multiline
            {...form.getFieldProps('notes')}
          />
        </Panel>
      </ScrollBody>
      <FormFooter
        secondaryButton={!player && { label: 'Save & add another', onPress: () => submitForm({ addsAnother: true }) }}
        label={isFinished ? 'Done' : 'Save'}
        error={form.submitError}
        isBusy={isSaving}
        onPress={isFinished ? navigation.goBack : submitForm}
      />
    </>
  );
}

export function PlayerFormScreen({ navigation, route }) {
  const { playerId, teamId = null } = route.params ?? {};
  const playerQuery = usePlayerSnapshot(playerId);
  const [entry, setEntry] = useState({ previousPlayer: null, teamId });
  return (
    <ScreenFrame title={playerId ? 'Edit Player' : 'New Player'} onBack={navigation.goBack}>
      <QueryBoundary query={playerQuery}>
        {(player) => <PlayerForm key={entry.previousPlayer?.id} player={player} {...entry} onAddAnother={setEntry} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}
