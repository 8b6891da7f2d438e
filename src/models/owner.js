import { createUnknownPlayer, formatFullName, formatJerseyAndPosition } from './player';

/** The kinds of record that can own contact links and awards, by `ownerType`. */
export const OWNER_TYPE_LABELS = { player: 'Player', team: 'Team' };

export const getOwnerKey = ({ ownerType, ownerId }) => `${ownerType}:${ownerId}`;

/** Returns `{ ownerType, ownerId, name, description, deleted }`. `record` is the player or team, or null if missing. */
export function describeOwner({ ownerType, ownerId }, record) {
  if (ownerType === 'team') {
    const { name, season, deleted } = record ?? { name: 'Unknown team', season: '', deleted: true };
    return { ownerType, ownerId, name, description: season, deleted };
  }
  const player = record ?? createUnknownPlayer(ownerId);
  const description = formatJerseyAndPosition(player);
  return { ownerType, ownerId, name: formatFullName(player), description, deleted: player.deleted };
}
