import { getGameDetail, saveGame } from '../../src/services/gameService';
import { getLiveSetup } from '../../src/services/live/liveQueryService';
import { startSession } from '../../src/services/live/liveSessionService';
import { savePlayer } from '../../src/services/playerService';
import { saveTeam } from '../../src/services/teamService';

const NAMED_PLAYERS = [
  { id: 'grant', firstName: 'Miles', lastName: 'Grant', jerseyText: '22', position: 'attack' },
  { id: 'reyes', firstName: 'José', lastName: 'Reyes', jerseyText: '1', position: 'goalkeeper' },
  { id: 'patel', firstName: 'Dev', lastName: 'Patel', jerseyText: '3', position: 'midfield' },
  { id: 'silva', firstName: 'Nico', lastName: 'Silva', jerseyText: '18', position: 'faceoff' },
  { id: 'shaw', firstName: 'Owen', lastName: 'Shaw', jerseyText: '30', position: 'goalkeeper' },
];

const LAST_NAMES = ['Okafor', 'Lund', 'Boyd', 'Chen', 'Marsh', 'Diaz', 'Novak', 'Hale', 'Ito', 'Christensen'];

function buildPlayer(index) {
  const jerseyText = String(30 + index);
  return (
    NAMED_PLAYERS[index] ?? {
      id: `player${jerseyText}`,
      firstName: 'Sam',
      lastName: LAST_NAMES[index % LAST_NAMES.length],
      jerseyText,
      position: 'defense',
    }
  );
}

/** Saves the team `hawks`. Its first player ids are grant, reyes (goalkeeper), patel, silva and shaw (goalkeeper). */
export async function seedTeam(context, { playerCount = NAMED_PLAYERS.length, ...teamFields } = {}) {
  const players = Array.from({ length: playerCount }, (_, index) => buildPlayer(index));
  for (const player of players) await savePlayer(context, player);
  const playerIds = players.map((player) => player.id);
  return saveTeam(context, {
    id: 'hawks',
    name: 'Riverside Hawks',
    shortName: 'Hawks',
    season: 'Spring 2027',
    playerIds,
    ...teamFields,
  });
}

/** Saves a coach game with an empty line for each of `team`'s players. */
export function seedGame(context, team, gameFields = {}) {
  const lines = team.playerIds.map((playerId) => ({ playerId }));
  return saveGame(context, {
    mode: 'coach',
    teamId: team.id,
    opponent: 'Northgate',
    date: '2027-04-10',
    lines,
    ...gameFields,
  });
}

/** Saves a team, a game and a live session with the default setup. Resolves to `{ gameId, sessionId }`. */
export async function seedLiveSession(context, { team, game, setup } = {}) {
  const { id: gameId } = await seedGame(context, await seedTeam(context, team), game);
  const { defaults } = await getLiveSetup(context, gameId);
  const { id: sessionId } = await startSession(context, gameId, { ...defaults, ...setup });
  return { gameId, sessionId };
}

export async function getSavedLine(context, gameId, playerId) {
  const { lines } = await getGameDetail(context, gameId);
  return lines.find((line) => line.playerId === playerId);
}
