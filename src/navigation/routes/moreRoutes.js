export const MORE_TABS = {
  More: { icon: 'more', getComponent: () => require('../../screens/more/MoreScreen').MoreScreen },
};

export const MORE_ROUTES = {
  About: () => require('../../screens/more/AboutScreen').AboutScreen,
  Appearance: () => require('../../screens/more/AppearanceScreen').AppearanceScreen,
  Help: () => require('../../screens/more/HelpTopicsScreen').HelpTopicsScreen,
  Licenses: () => require('../../screens/more/LicensesScreen').LicensesScreen,
};

export const APPEARANCE_MENU_LINK = {
  routeName: 'Appearance',
  icon: 'appearance',
  label: 'Appearance',
  description: 'System, light or dark',
};

export const SUPPORT_MENU_LINKS = [
  { routeName: 'Help', icon: 'help', label: 'Help', description: 'Scoring, stats and backups explained' },
  { routeName: 'About', icon: 'about', label: 'About', description: 'Version, privacy and licenses' },
];
