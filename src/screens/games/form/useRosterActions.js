import { useNavigation } from '@react-navigation/native';
import { PlayerChecklistDialog } from '../../../components/players/PlayerChecklistDialog';
import { useDialogs } from '../../../context/DialogContext';
import { useServiceContext } from '../../../context/ServiceContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { addPlayers, selectPlayer, selectTeam } from '../../../models/gameForm/formValues';
import { comparePlayersByJersey } from '../../../models/player';
import { getGameFormOptions } from '../../../services/gameFormService';

function excludeIds(records, ids) {
  const excludedIds = new Set(ids);
  return records.filter((record) => !excludedIds.has(record.id));
}

const listIds = (records) => records.map((record) => record.id);

/** Actions that bring players or a team into `form`. Other screens are pushed above it, so it keeps its values. */
export function useRosterActions({ values, options, team, applyEdit, replaceOptions }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const { showDialog } = useDialogs();
  const rosterIds = team?.playerIds ?? [];
  const teamId = team && !team.deleted ? team.id : undefined;

  function selectCreatedRecords({ players, teams }) {
    const [createdTeam] = excludeIds(teams, listIds(options.teams));
    const createdPlayers = excludeIds(players, listIds(options.players));
    const roster = teams.find((candidate) => candidate.id === teamId)?.roster ?? [];
    const addedPlayers = [...createdPlayers, ...excludeIds(roster, [...rosterIds, ...listIds(createdPlayers)])];

    if (createdTeam) applyEdit(selectTeam, createdTeam.id, teams);
    else if (addedPlayers.length === 0) return;
    else if (values.mode === 'coach') applyEdit(addPlayers, addedPlayers);
    else applyEdit(selectPlayer, addedPlayers[0], teams);
  }

  const [openScreen] = useAsyncAction(async (routeName, params) => {
    await new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.push(routeName, params);
    });
    const newOptions = await getGameFormOptions(context);
    replaceOptions(newOptions);
    selectCreatedRecords(newOptions);
  });

  const availablePlayers = excludeIds(
    options.players,
    values.lines.map((line) => line.playerId),
  );
  const [choosePlayers] = useAsyncAction(async () => {
    const teammates = availablePlayers.filter((player) => rosterIds.includes(player.id)).sort(comparePlayersByJersey);
    const players = [...teammates, ...excludeIds(availablePlayers, rosterIds)];
    const chosenIds = await showDialog(PlayerChecklistDialog, { title: 'Add players', players });
    if (chosenIds)
      applyEdit(
        addPlayers,
        players.filter((player) => chosenIds.includes(player.id)),
      );
  });

  // An action that does not apply is null.
  return {
    choosePlayers: availablePlayers.length > 0 ? choosePlayers : null,
    importRoster: teamId ? () => openScreen('RosterImport', { teamId }) : null,
    createPlayer: () => openScreen('PlayerForm', values.mode === 'coach' ? { teamId } : {}),
    createTeam: () => openScreen('TeamForm', {}),
  };
}
