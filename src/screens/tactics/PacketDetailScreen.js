import { useNavigation } from '@react-navigation/native';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { RecordActions } from '../../components/layout/RecordActions';
import { RecordList } from '../../components/layout/RecordList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { PlayListCard } from '../../components/tactics/PlayListCard';
import { Button, IconButton } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { HeroCard } from '../../components/ui/HeroCard';
import { useServiceContext } from '../../context/ServiceContext';
import { usePacket } from '../../hooks/queries/useTactics';
import { usePacketActions } from '../../hooks/tactics/usePacketActions';
import { formatPacketGame } from '../../models/play/packet';
import { deletePacket } from '../../services/packetService';
import { formatCount } from '../../utils/text';

const DELETE_PROMPT = {
  title: 'Delete this packet?',
  message: 'Only the packet is deleted. Its plays stay in your playbook.',
};

function PacketContents({ packet }) {
  const actions = usePacketActions(packet);
  const navigation = useNavigation();
  const header = (
    <HeroCard
      eyebrow={packet.game ? formatPacketGame(packet.game) : 'Game-day packet'}
      title={packet.name}
      badges={[{ label: formatCount(packet.plays.length, 'play'), tone: 'info' }]}
    >
      <Columns>
        <Button icon="add" label="Add plays" onPress={actions.choosePlays} />
        <Button
          variant="hero"
          icon="pdf"
          label="Export PDF"
          disabled={packet.plays.length === 0}
          isBusy={actions.isExporting}
          onPress={actions.exportPdf}
        />
      </Columns>
    </HeroCard>
  );

  return (
    <RecordList
      items={packet.plays}
      header={header}
      emptyState={
        <EmptyState
          icon="tactics"
          title="No plays in this packet"
          message="Add plays in the order you want them printed."
        />
      }
      renderItem={(play) => (
        <PlayListCard
          play={play}
          action={
            <IconButton icon="menu" label={`Options for ${play.name}`} onPress={() => actions.showPlayMenu(play)} />
          }
          onPress={() => navigation.push('PlayEditor', { playId: play.id })}
        />
      )}
    />
  );
}

/** The detail pane on a tablet, and the body of PacketDetailScreen on a phone. */
export function PacketDetail({ packetId, onBack }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const packetQuery = usePacket(packetId);
  const headerButtons = (
    <RecordActions
      noun="packet"
      deletePrompt={DELETE_PROMPT}
      deleteRecord={() => deletePacket(context, packetId)}
      onEdit={() => navigation.navigate('PacketForm', { packetId })}
      onDeleted={onBack}
    />
  );

  return (
    <ScreenFrame title="Packet" onBack={onBack} actions={headerButtons}>
      <QueryBoundary query={packetQuery} missingTitle="This packet no longer exists">
        {(packet) => <PacketContents packet={packet} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

export function PacketDetailScreen({ navigation, route }) {
  return <PacketDetail packetId={route.params.packetId} onBack={navigation.goBack} />;
}
