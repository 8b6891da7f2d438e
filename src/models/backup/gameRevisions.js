const GAME_PART_COLLECTION_NAMES = ['statLines', 'gameEvents', 'liveSessions'];

export const REVISION_COLLECTION_NAMES = ['games', ...GAME_PART_COLLECTION_NAMES];

/**
 * Returns `{ [gameId]: revision }` for the saved games. A revision is the sum of `updatedAt` over the game and its
 * parts. Unlike a comparison with the backup's time, it holds for imported records and after the clock was wrong.
 */
export function computeGameRevisions(recordsByCollection) {
  const savedGames = recordsByCollection.games.filter((game) => game.status === 'saved');
  const revisions = Object.fromEntries(savedGames.map((game) => [game.id, game.updatedAt]));
  for (const name of GAME_PART_COLLECTION_NAMES) {
    for (const { gameId, updatedAt } of recordsByCollection[name]) {
      if (gameId in revisions) revisions[gameId] += updatedAt;
    }
  }
  return revisions;
}

export function countChangedGames(revisions, backedUpRevisions = {}) {
  return Object.keys(revisions).filter((gameId) => revisions[gameId] !== backedUpRevisions[gameId]).length;
}
