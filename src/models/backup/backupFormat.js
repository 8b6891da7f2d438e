export const BACKUP_FORMAT = 'creasebook-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_SIZE_MB = 100;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;

/** The collections whose records name image files. */
export const IMAGE_COLLECTION_NAMES = ['players', 'teams', 'awards'];
