export const CONTACT_ROUTES = {};

export const CONTACT_MENU_LINKS = [];
