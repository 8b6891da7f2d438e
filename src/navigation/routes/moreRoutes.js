export const MORE_TABS = {
  More: { icon: 'more', getComponent: () => require('../../screens/more/MoreScreen').MoreScreen },
};

export const MORE_ROUTES = {
  Appearance: () => require('../../screens/more/AppearanceScreen').AppearanceScreen,
};

export const APPEARANCE_MENU_LINK = {
  routeName: 'Appearance',
  icon: 'appearance',
  label: 'Appearance',
  description: 'System, light or dark',
};
