import { useNavigation } from '@react-navigation/native';
import { useBackupStatus } from '../../hooks/backup/useBackupStatus';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const REMINDER_GAME_COUNT = 5;

/** Renders nothing until REMINDER_GAME_COUNT games have changed since the last backup. */
export function BackupReminder() {
  const navigation = useNavigation();
  const { lastBackup, changedGameCount = 0 } = useBackupStatus();
  if (changedGameCount < REMINDER_GAME_COUNT) return null;

  const message =
    lastBackup === null
      ? `${changedGameCount} games, and no backup from this device yet.`
      : `${changedGameCount} games have changed since your last backup.`;
  return (
    <Notice
      tone="neutral"
      icon="backup"
      message={message}
      action={<Button variant="plain" label="Back up" onPress={() => navigation.navigate('Backup')} />}
    />
  );
}
