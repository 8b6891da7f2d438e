export const GAME_TABS = {};

export const GAME_ROUTES = {};
