import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { createQueryClient } from '../config/createQueryClient';
import { invalidateByCollections } from '../hooks/queries/queryDependencies';
import { createServiceContext } from '../services/createServiceContext';
import { scheduleIdleFolds } from '../services/store/scheduleIdleFolds';

const ServiceContext = createContext(null);

const FIRST_SCREEN_COLLECTIONS = ['games', 'players', 'teams', 'liveSessions'];

function startServices(device) {
  const context = createServiceContext(device);
  // These load while the fonts do. A failure is reported by the screen that reads the collection.
  context.store.readCollections(FIRST_SCREEN_COLLECTIONS).catch(() => {});
  return context;
}

export function ServiceProvider({ device, children }) {
  const [context] = useState(() => startServices(device));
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
