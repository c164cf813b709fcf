import type { User } from '@island-ride/core/accounts';
import { QueryClientProvider } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { createContext, type ReactNode, use } from 'react';
import { LanguageContext } from '../i18n';
import type { Client } from './client';

const ClientContext = createContext<Client | null>(null);
const UserContext = createContext<User | null>(null);

export const ClientProvider = observer(function ClientProvider({
  client,
  children,
}: {
  client: Client;
  children: ReactNode;
}): ReactNode {
  return (
    <ClientContext value={client}>
      <UserContext value={client.session.user}>
        <LanguageContext value={client.session.language}>
          <QueryClientProvider client={client.cache.queries}>{children}</QueryClientProvider>
        </LanguageContext>
      </UserContext>
    </ClientContext>
  );
});

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient needs a ClientProvider above it');
  return client;
}

/** Null for a visitor who is looking around. */
export function useUser(): User | null {
  return use(UserContext);
}

/** For screens that only someone who is signed in can open. */
export function useAccount(): User {
  const user = useUser();
  if (!user) throw new Error('useAccount was called on a screen that visitors can open');
  return user;
}

/** Declares a feature's state and returns its hook. It is made on first use, and gone at sign-out. */
export function defineStore<Store>(create: (client: Client) => Store): () => Store {
  const stores = new WeakMap<Client, Store>();
  function storeOf(client: Client): Store {
    const store = stores.get(client) ?? create(client);
    stores.set(client, store);
    return store;
  }
  return function useStore() {
    return storeOf(useClient());
  };
}
