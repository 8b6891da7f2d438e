import Papa from 'papaparse';
import { seedGame, seedTeam } from './factories';

export const REPORTED_GAME_ID = 'northgate';

/** Saves the Hawks and their 4–1 win over Northgate, with a Team line, an absent player and every goal as an event. */
export async function seedReportedGame(context, gameFields = {}) {
  return seedGame(context, await seedTeam(context), {
    id: REPORTED_GAME_ID,
    venue: 'Hawk Field',
    ourScore: 4,
    theirScore: 1,
    lines: [
      { playerId: 'grant', goals: 3, assists: 1, shots: 6, groundBalls: 2 },
      { playerId: 'patel', goals: 1, assists: 2, shots: 3 },
      { playerId: 'silva', faceoffsWon: 5, faceoffsLost: 3, groundBalls: 4 },
      { playerId: 'reyes', saves: 7, shotsFaced: 8, goalsAllowed: 1, minutes: 48 },
      { playerId: 'shaw', didNotPlay: true },
      { playerId: null, turnovers: 2 },
    ],
    events: [
      { period: 1, clockSec: 60, playerId: 'grant', assistPlayerId: 'patel' },
      { period: 1, clockSec: 300, side: 'them' },
      { period: 2, clockSec: 30, playerId: 'patel', assistPlayerId: 'grant' },
      { period: 3, clockSec: 90, playerId: 'silva', type: 'infraction', durationSec: 60, detail: 'Slashing' },
      { period: 4, clockSec: 10, playerId: 'grant', assistPlayerId: 'patel' },
      { period: 4, clockSec: 700, playerId: 'grant' },
    ],
    ...gameFields,
  });
}

/** Parses CSV into one object per row, keyed by heading. */
export const parseCsv = (text) => Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
