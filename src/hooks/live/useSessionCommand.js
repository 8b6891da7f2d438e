import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { getErrorMessage } from '../../services/getErrorMessage';

/**
 * Returns `runCommand(liveService, ...args)`, which calls the service for `sessionId` with haptic feedback. Unlike
 * useAsyncAction it never ignores a call: two quick taps are two stats.
 */
export function useSessionCommand(sessionId) {
  const context = useServiceContext();
  const { showAlert } = useDialogs();

  return function runCommand(liveService, ...args) {
    context.device.haptics.playImpact();
    liveService(context, sessionId, ...args).catch((error) =>
      showAlert({ title: 'That was not recorded', message: getErrorMessage(error) }),
    );
  };
}
