export const ROSTER_ROUTES = {
  PlayerDetail: () => require('../../screens/players/PlayerDetailScreen').PlayerDetailScreen,
  PlayerForm: () => require('../../screens/players/PlayerFormScreen').PlayerFormScreen,
  PlayerList: () => require('../../screens/players/PlayerListScreen').PlayerListScreen,
};

export const ROSTER_MENU_LINKS = [
  { routeName: 'PlayerList', icon: 'player', label: 'Players', description: 'Profiles, jerseys and positions' },
];
