import { PlayChecklistDialog } from '../../components/tactics/PlayChecklistDialog';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { addPlaysToPacket, movePlayInPacket, removePlayFromPacket } from '../../services/packetService';
import { listPlays } from '../../services/playService';
import { sharePacketPdf } from '../../services/reports/playReport';
import { useAsyncAction } from '../useAsyncAction';

export function usePacketActions({ id: packetId, plays: packetPlays }) {
  const context = useServiceContext();
  const { showDialog, showMenu } = useDialogs();

  const [exportPdf, isExporting] = useAsyncAction(() => sharePacketPdf(context, packetId));

  const [choosePlays] = useAsyncAction(async () => {
    const includedIds = new Set(packetPlays.map((play) => play.id));
    const plays = (await listPlays(context)).filter((play) => !includedIds.has(play.id));
    const playIds = await showDialog(PlayChecklistDialog, { plays });
    if (playIds) await addPlaysToPacket(context, packetId, playIds);
  });

  const [showPlayMenu] = useAsyncAction((play) => {
    const index = packetPlays.findIndex(({ id }) => id === play.id);
    const movePlay = (targetIndex) => movePlayInPacket(context, packetId, play.id, targetIndex);
    return showMenu({
      title: play.name,
      items: [
        index > 0 && { icon: 'moveUp', label: 'Move up', onSelect: () => movePlay(index - 1) },
        index < packetPlays.length - 1 && { icon: 'moveDown', label: 'Move down', onSelect: () => movePlay(index + 1) },
        {
          icon: 'close',
          label: 'Remove from packet',
          description: 'The play stays in your playbook',
          onSelect: () => removePlayFromPacket(context, packetId, play.id),
        },
      ],
    });
  });

  return { exportPdf, isExporting, choosePlays, showPlayMenu };
}
