export const PRO_ROUTES = {
  Pro: () => require('../../screens/pro/ProScreen').ProScreen,
};

export const PRO_MENU_LINK = {
  routeName: 'Pro',
  icon: 'pro',
  label: 'Pro',
  description: 'Recruiting sheet, season book, shot charts',
};
