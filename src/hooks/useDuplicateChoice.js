import { useServiceContext } from '../context/ServiceContext';
import { saveDuplicateChoice } from '../services/statsService';
import { useAsyncAction } from './useAsyncAction';

/** Returns `[saveChoice(gameIds, isCountedOnce), isSaving]`. */
export function useDuplicateChoice() {
  const context = useServiceContext();
  return useAsyncAction((gameIds, isCountedOnce) => saveDuplicateChoice(context, gameIds, isCountedOnce));
}
