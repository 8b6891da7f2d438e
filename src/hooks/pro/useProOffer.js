import { useQuery } from '@tanstack/react-query';
import { useServiceContext } from '../../context/ServiceContext';
import { getProOffer } from '../../services/proService';
import { createQueryKey } from '../queries/queryDependencies';
import { useProSetting } from './useIsPro';

const LOADING_OFFER = { price: null, status: null };

/** Asks the store once per mount. Returns `{ price, status, isLoading, reloadOffer }`. */
export function useProOffer() {
  const context = useServiceContext();
  const { saveValue } = useProSetting();
  const { data, isFetching, refetch } = useQuery({
    queryKey: createQueryKey('proOffer'),
    queryFn: () => getProOffer(context, saveValue),
    gcTime: 0,
  });
  return { ...(isFetching ? LOADING_OFFER : data), isLoading: isFetching, reloadOffer: () => refetch() };
}
