export const DISCIPLINE_LABELS = { boys: 'Boys’ game', girls: 'Girls’ game' };

export const SHORT_NAME_MAX_LENGTH = 6;

export const TEAM_DEFAULTS = {
  name: '',
  shortName: '',
  logoUri: null,
  homeField: '',
  season: '',
  discipline: 'boys',
  playerIds: [],
};

/** The name for scoreboards. `team` is null for a game with no team. */
export const getTeamLabel = (team) => team?.shortName || team?.name || 'Us';
