import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Client, ClientProvider } from './api';
import { reportWhileUnwatched } from './features/duty';
import { RootNavigator } from './navigation/RootNavigator';
import type { Ports } from './ports';
import { ToastHost } from './ui';

export function createApp(ports: Ports): ComponentType {
  // The system can start a driver's app for its location task alone, and never mount it.
  reportWhileUnwatched(ports);

  return observer(function App(): ReactNode {
    const [first] = useState(() => new Client(ports));
    const [client, setClient] = useState(first);
    // Whoever signs in next starts on a new client, so nothing of the last account can remain.
    useEffect(() => client.open({ onSignedOut: () => setClient(new Client(ports)) }), [client]);

    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar />
        <ToastHost>
          {client.session.isRestored && (
            <ClientProvider client={client}>
              <RootNavigator opensLink={client === first} />
            </ClientProvider>
          )}
        </ToastHost>
      </SafeAreaProvider>
    );
  });
}
