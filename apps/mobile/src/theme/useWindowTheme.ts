import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { usePalette } from '@/theme/usePalette';

/** Colours what lies behind the app, which shows during rotation and screen changes. */
export function useWindowTheme(): void {
  const { page } = usePalette();
  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);
}
