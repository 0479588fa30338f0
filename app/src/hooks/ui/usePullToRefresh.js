import { useState } from 'react';
import { RefreshControl } from 'react-native';
import useTheme from '../../assets/theme/useTheme';

/** A scroll view's `refreshControl`. It spins for the user's own pull only, not for background refetches. */
export default function usePullToRefresh(refresh) {
  const { colours } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  const pull = async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={colours.brand}
      colors={[colours.fill]}
    />
  );
}
