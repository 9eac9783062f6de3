import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme/tokens';

export function useWideWindow(): boolean {
  return useWindowDimensions().width >= layout.wideWindow;
}
