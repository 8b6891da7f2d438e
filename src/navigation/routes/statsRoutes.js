export const STATS_TABS = {
  Stats: { icon: 'stats', getComponent: () => require('../../screens/stats/StatsScreen').StatsScreen },
};

export const STATS_ROUTES = {
  DuplicateGames: () => require('../../screens/stats/DuplicateGamesScreen').DuplicateGamesScreen,
  PlayerStats: () => require('../../screens/stats/PlayerStatsScreen').PlayerStatsScreen,
};
