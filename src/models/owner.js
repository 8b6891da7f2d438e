/** The kinds of record that can own contact links and awards, by `ownerType`. */
export const OWNER_TYPE_LABELS = { player: 'Player', team: 'Team' };

export const getOwnerKey = ({ ownerType, ownerId }) => `${ownerType}:${ownerId}`;
