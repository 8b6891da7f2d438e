import { useNavigation, useRoute } from '@react-navigation/native';
import { useSessionCommand } from '../../src/hooks/live/useSessionCommand';

/** Like useSessionCommand for the route's session, and each command also returns to the live dial. */
export function useDialCommand() {
  const navigation = useNavigation();
  const { gameId, sessionId } = useRoute().params;
  const runCommand = useSessionCommand(sessionId);
  return function runAndShowDial(liveService, ...args) {
    runCommand(liveService, ...args);
    navigation.popTo('LiveDial', { gameId, sessionId });
  };
}
