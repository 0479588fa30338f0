import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import useBackgroundSync from '../hooks/sync/useBackgroundSync';
import { restoreSession } from './signIn';
import createStore from './store';

// Offline means that our server doesn't answer, whatever the device thinks of the internet.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });

function BackgroundSync() {
  useBackgroundSync();
  return null;
}

export default function DataProvider({ children }) {
  const [store] = useState(createStore);
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    store.dispatch(restoreSession());
  }, [store]);

  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        {children}
        <BackgroundSync />
      </QueryClientProvider>
    </Provider>
  );
}
