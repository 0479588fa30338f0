import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before a page with unsaved text is closed, reloaded or left for another site. */
export default function useUnloadGuard(unsaved) {
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return undefined;
    const hold = (event) => event.preventDefault();
    window.addEventListener('beforeunload', hold);
    return () => window.removeEventListener('beforeunload', hold);
  }, [unsaved]);
}
