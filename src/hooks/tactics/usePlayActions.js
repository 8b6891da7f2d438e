import { useNavigation } from '@react-navigation/native';
import { RenamePlayDialog } from '../../components/tactics/RenamePlayDialog';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { formatPacketSummary } from '../../models/play/packet';
import { addPlaysToPacket, listPackets } from '../../services/packetService';
import { deletePlay, duplicatePlay, renamePlay } from '../../services/playService';
import { sharePlayPdf } from '../../services/reports/playReport';
import { useAsyncAction } from '../useAsyncAction';

/** Returns a function that asks for confirmation, calls the optional `onClose` and deletes the play. */
export function usePlayDeletion(playId, onClose) {
  const context = useServiceContext();
  const { requestConfirmation } = useDialogs();
  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this play?',
      message: 'Its steps and notes are deleted, and it is taken out of every packet. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose?.();
    await deletePlay(context, playId);
  });
  return confirmDeletion;
}

/** Returns `{ menuItems, confirmDeletion, isExporting }` for the actions on a whole play. */
export function usePlayActions(play, { onDuplicated, onClose }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const { showDialog, showMenu, showAlert } = useDialogs();
  const confirmDeletion = usePlayDeletion(play.id, onClose);

  const [promptForName] = useAsyncAction(async () => {
    const name = await showDialog(RenamePlayDialog, { play });
    if (name) await renamePlay(context, play.id, name);
  });
  const [createDuplicate] = useAsyncAction(async () => onDuplicated((await duplicatePlay(context, play.id)).id));
  const [exportPdf, isExporting] = useAsyncAction(() => sharePlayPdf(context, play.id));

  async function addToPacket(packet) {
    await addPlaysToPacket(context, packet.id, [play.id]);
    showAlert({ title: 'Added to packet', message: `${play.name} is in ${packet.name}.` });
  }

  function buildPacketMenuItem(packet) {
    if (!packet.playIds.includes(play.id)) {
      return {
        icon: 'packet',
        label: packet.name,
        description: formatPacketSummary(packet),
        onSelect: () => addToPacket(packet),
      };
    }
    const openPacket = () => navigation.navigate('PacketDetail', { packetId: packet.id });
    return { icon: 'check', label: packet.name, description: 'Already has this play', onSelect: openPacket };
  }

  const [choosePacket] = useAsyncAction(async () => {
    const openPacketForm = () => navigation.navigate('PacketForm', { playId: play.id });
    const packets = await listPackets(context);
    await showMenu({
      title: 'Add to packet',
      items: [{ icon: 'add', label: 'New Packet', onSelect: openPacketForm }, ...packets.map(buildPacketMenuItem)],
    });
  });

  const menuItems = [
    { icon: 'rename', label: 'Rename', onSelect: promptForName },
    { icon: 'duplicate', label: 'Duplicate play', onSelect: createDuplicate },
    { icon: 'pdf', label: 'Export PDF', onSelect: exportPdf },
    { icon: 'packetAdd', label: 'Add to packet', onSelect: choosePacket },
  ];
  return { menuItems, confirmDeletion, isExporting };
}
