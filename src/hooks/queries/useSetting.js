import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServiceContext } from '../../context/ServiceContext';
import { readSetting, writeSetting } from '../../services/settingsService';
import { createQueryKey } from './queryDependencies';

export function useSetting(key, defaultValue) {
  const context = useServiceContext();
  const client = useQueryClient();
  const queryKey = createQueryKey('setting', key);
  // Without retryOnMount: false, each new reader would put an unreadable setting back into the pending state.
  const { data, isPending } = useQuery({ queryKey, queryFn: () => readSetting(context, key), retryOnMount: false });

  async function saveValue(value) {
    await writeSetting(context, key, value);
    client.setQueryData(queryKey, value);
  }

  return { value: data ?? defaultValue, isPending, saveValue };
}

export const useAppearance = () => useSetting('appearance', 'system');
