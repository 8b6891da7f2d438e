import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { createQueryClient } from '../config/createQueryClient';
import { invalidateByCollections } from '../hooks/queries/queryDependencies';
import { createServiceContext } from '../services/createServiceContext';
import { scheduleIdleFolds } from '../services/store/scheduleIdleFolds';

const ServiceContext = createContext(null);

export function ServiceProvider({ device, children }) {
  const [context] = useState(() => createServiceContext(device));
  const [client] = useState(createQueryClient);

  useEffect(
    () => context.store.subscribeToChanges((names) => invalidateByCollections(client, names)),
    [context, client],
  );
  useEffect(() => scheduleIdleFolds(context.store), [context]);

  return (
    <ServiceContext value={context}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServiceContext>
  );
}

/** Returns `{ store, device }`, the first argument of every service function. */
export const useServiceContext = () => use(ServiceContext);

export const useDevice = () => use(ServiceContext).device;
