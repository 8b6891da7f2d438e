import { createStatLine } from '../../src/models/statLine';

export function buildStatLine({ gameId = 'game1', playerId = 'grant', ...fields } = {}) {
  return { ...createStatLine({ gameId, playerId }), ...fields };
}
