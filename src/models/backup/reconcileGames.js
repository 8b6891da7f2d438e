import { deriveGameFields, listLockedPlayerIds } from '../game';
import { statLineInputSchema } from '../schemas/statLineSchema';
import { createLookup, updateFields } from './recordMaps';

const needsCoachMode = (game, lines) =>
  game.mode === 'individual' && (lines.length > 1 || lines.some((line) => line.playerId === null));

/** An older backup must not bring back the player whom the user has since replaced in an individual game. */
function skipSupersededLines({ local, merged }, game, lines, sessions) {
  if (game.mode !== 'individual' || game !== local.games.get(game.id)) return;
  const localLines = lines.filter((line) => local.statLines.has(line.id));
  if (localLines.length === 0 || needsCoachMode(game, localLines)) return;
  const lockedPlayerIds = listLockedPlayerIds(sessions);
  const addedLines = lines.filter((line) => !local.statLines.has(line.id));
  if (addedLines.some((line) => lockedPlayerIds.includes(line.playerId))) return;
  for (const line of addedLines) merged.statLines.delete(line.id);
}

/** A line that was last saved in a draft has not been checked against the counter rules. */
function needsDraftStatus({ local, incoming }, game, lines) {
  const getSource = (line) => (line === local.statLines.get(line.id) ? local : incoming);
  const uncheckedLines = lines.filter((line) => getSource(line).games.get(game.id)?.status !== 'saved');
  return game.status === 'saved' && uncheckedLines.some((line) => !statLineInputSchema.safeParse(line).success);
}

/** Makes each game that the backup touches agree with its merged lines and sessions. Returns `{ gameId, reason }`s. */
export function reconcileGames(datasets) {
  const { incoming, merged } = datasets;
  const listLines = createLookup(merged.statLines, 'gameId');
  const listSessions = createLookup(merged.liveSessions, 'gameId');
  const isInBackup = ({ id }) =>
    incoming.games.has(id) ||
    listLines(id).some((line) => incoming.statLines.has(line.id)) ||
    listSessions(id).some((session) => incoming.liveSessions.has(session.id));

  const conflicts = [];
  for (const game of [...merged.games.values()].filter(isInBackup)) {
    const sessions = listSessions(game.id);
    skipSupersededLines(datasets, game, listLines(game.id), sessions);
    const lines = listLines(game.id).filter((line) => merged.statLines.has(line.id));
    const fields = deriveGameFields(game, lines, sessions);
    if (needsCoachMode(game, lines)) {
      fields.mode = 'coach';
      conflicts.push({ gameId: game.id, reason: 'becameCoachGame' });
    }
    if (needsDraftStatus(datasets, game, lines)) {
      fields.status = 'draft';
      conflicts.push({ gameId: game.id, reason: 'becameDraft' });
    }
    updateFields(merged.games, game.id, fields);
  }
  return conflicts;
}
