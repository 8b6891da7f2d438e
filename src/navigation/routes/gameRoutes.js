export const GAME_TABS = {
  Game: { icon: 'player', getComponent: () => require('../../screens/games/GameListScreen').IndividualGameListScreen },
  Coach: { icon: 'coach', getComponent: () => require('../../screens/games/GameListScreen').CoachGameListScreen },
};

export const GAME_ROUTES = {
  GameDetail: () => require('../../screens/games/GameDetailScreen').GameDetailScreen,
  GameForm: () => require('../../screens/games/GameFormScreen').GameFormScreen,
};
