import { QuickPlayerDialog } from '../../components/live/QuickPlayerDialog';
import { PlayerChecklistDialog } from '../../components/players/PlayerChecklistDialog';
import { useDialogs } from '../../context/DialogContext';
import { useLiveStateGetter } from '../../context/LiveStateContext';
import { useServiceContext } from '../../context/ServiceContext';
import { addTrackedPlayer } from '../../services/live/liveSessionService';
import { listPlayers, savePlayer } from '../../services/playerService';
import { useAsyncAction } from '../useAsyncAction';

/** Returns a function that asks for saved or new players and tracks them in the session. */
export function useLateArrival(sessionId, team) {
  const getLiveState = useLiveStateGetter();
  const context = useServiceContext();
  const { showDialog, showMenu } = useDialogs();

  async function chooseSavedPlayers() {
    const { session } = getLiveState();
    const isOnTeam = (player) => Number(team?.playerIds.includes(player.id) ?? false);
    const players = (await listPlayers(context))
      .filter((player) => !session.trackedPlayerIds.includes(player.id))
      .sort((left, right) => isOnTeam(right) - isOnTeam(left));
    return showDialog(PlayerChecklistDialog, { title: 'Add a late arrival', players });
  }

  async function createPlayer() {
    const values = await showDialog(QuickPlayerDialog);
    return values && [(await savePlayer(context, values)).id];
  }

  const [addLateArrival] = useAsyncAction(async () => {
    const playerIds = await showMenu({
      title: 'Add a late arrival',
      items: [
        { icon: 'team', label: 'Choose saved players', onSelect: chooseSavedPlayers },
        { icon: 'addPlayer', label: 'New Player', onSelect: createPlayer },
      ],
    });
    for (const playerId of playerIds ?? []) await addTrackedPlayer(context, sessionId, playerId);
  });
  return addLateArrival;
}
