export const BACKUP_ROUTES = {};

export const BACKUP_MENU_LINKS = [];
