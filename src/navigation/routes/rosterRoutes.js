export const ROSTER_ROUTES = {
  NewSeason: () => require('../../screens/teams/NewSeasonScreen').NewSeasonScreen,
  PlayerDetail: () => require('../../screens/players/PlayerDetailScreen').PlayerDetailScreen,
  PlayerForm: () => require('../../screens/players/PlayerFormScreen').PlayerFormScreen,
  PlayerList: () => require('../../screens/players/PlayerListScreen').PlayerListScreen,
  RosterImport: () => require('../../screens/teams/RosterImportScreen').RosterImportScreen,
  TeamDetail: () => require('../../screens/teams/TeamDetailScreen').TeamDetailScreen,
  TeamForm: () => require('../../screens/teams/TeamFormScreen').TeamFormScreen,
  TeamList: () => require('../../screens/teams/TeamListScreen').TeamListScreen,
};

export const ROSTER_MENU_LINKS = [
  { routeName: 'PlayerList', icon: 'player', label: 'Players', description: 'Profiles, jerseys and positions' },
  { routeName: 'TeamList', icon: 'team', label: 'Teams', description: 'Rosters, seasons and roster import' },
];
