import { useNavigation } from '@react-navigation/native';
import { FormFooter } from '../../components/layout/FormFooter';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Panel } from '../../components/ui/Panel';
import { SelectField } from '../../components/ui/SelectField';
import { TextField } from '../../components/ui/TextField';
import { useServiceContext } from '../../context/ServiceContext';
import { usePacketFormData } from '../../hooks/queries/useTactics';
import { useForm } from '../../hooks/useForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRecordId } from '../../hooks/useRecordId';
import { formatPacketGame, PACKET_DEFAULTS } from '../../models/play/packet';
import { packetInputSchema } from '../../models/schemas/packetSchema';
import { savePacket } from '../../services/packetService';

/** A new packet starts with the play `firstPlayId`, if that is given. */
function PacketForm({ packet, games, firstPlayId }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const id = useRecordId(packet?.id);
  const form = useForm(packetInputSchema, packet ?? { ...PACKET_DEFAULTS, playIds: firstPlayId ? [firstPlayId] : [] });
  const [submitForm, isSaving] = useFormSubmit({
    form,
    saveChanges: () => savePacket(context, { id, ...(packet ? form.changes : form.values) }),
    onSaved: packet ? undefined : () => navigation.replace('PacketDetail', { packetId: id }),
  });
  const gameOptions = [
    { value: null, label: 'No game' },
    ...games.map((game) => ({ value: game.id, label: formatPacketGame(game) })),
  ];

  return (
    <>
      <ScrollBody>
        <Panel>
          <TextField label="Packet name" placeholder="Game-day plan" {...form.getFieldProps('name')} />
          <SelectField
            label="Game"
            hint="The game and its team’s roster go on the cover."
            options={gameOptions}
            {...form.getFieldProps('gameId')}
          />
        </Panel>
      </ScrollBody>
      <FormFooter error={form.submitError} isBusy={isSaving} onPress={submitForm} />
    </>
  );
}

export function PacketFormScreen({ navigation, route }) {
  const { packetId, playId } = route.params ?? {};
  const formDataQuery = usePacketFormData(packetId);
  return (
    <ScreenFrame title={packetId ? 'Edit Packet' : 'New Packet'} onBack={navigation.goBack}>
      <QueryBoundary query={formDataQuery}>
        {(formData) => <PacketForm {...formData} firstPlayId={playId} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}
