export const TACTICS_TABS = {};

export const TACTICS_ROUTES = {};
