export const BACKUP_ROUTES = {
  Backup: () => require('../../screens/backup/BackupScreen').BackupScreen,
};

export const BACKUP_MENU_LINKS = [
  { routeName: 'Backup', icon: 'backup', label: 'Backup & Import', description: 'Keep a copy, or move to a new phone' },
];
