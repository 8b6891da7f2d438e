import { BACKUP_MENU_LINKS, BACKUP_ROUTES } from './routes/backupRoutes';
import { CONTACT_MENU_LINKS, CONTACT_ROUTES } from './routes/contactRoutes';
import { GAME_ROUTES, GAME_TABS } from './routes/gameRoutes';
import { LIVE_ROUTES } from './routes/liveRoutes';
import { APPEARANCE_MENU_LINK, MORE_ROUTES, MORE_TABS, SUPPORT_MENU_LINKS } from './routes/moreRoutes';
import { PRO_MENU_LINK, PRO_ROUTES } from './routes/proRoutes';
import { ROSTER_MENU_LINKS, ROSTER_ROUTES } from './routes/rosterRoutes';
import { STATS_ROUTES, STATS_TABS } from './routes/statsRoutes';
import { TACTICS_ROUTES, TACTICS_TABS } from './routes/tacticsRoutes';

// Routes are functions that require their screen, so that each screen's code is loaded on first use.

/** The bottom tabs, in display order. */
export const TAB_ROUTES = { ...GAME_TABS, ...TACTICS_TABS, ...STATS_TABS, ...MORE_TABS };

/** The screens pushed above the tabs. */
export const STACK_ROUTES = {
  ...BACKUP_ROUTES,
  ...CONTACT_ROUTES,
  ...GAME_ROUTES,
  ...LIVE_ROUTES,
  ...MORE_ROUTES,
  ...PRO_ROUTES,
  ...ROSTER_ROUTES,
  ...STATS_ROUTES,
  ...TACTICS_ROUTES,
};

/** The rows of the More tab, by group. */
export const MENU_LINK_GROUPS = {
  people: [...ROSTER_MENU_LINKS, ...CONTACT_MENU_LINKS],
  app: [APPEARANCE_MENU_LINK, ...BACKUP_MENU_LINKS, PRO_MENU_LINK],
  support: SUPPORT_MENU_LINKS,
};
