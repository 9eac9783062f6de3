import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Text in bars and segments stops here, so that fixed controls stay whole and leave the screen to the content. */
export const CONTROL_SCALE = 1.4;

/** How far the system's text size may enlarge the text inside. */
export const TextScaleLimit = createContext(Infinity);

export function useMaxScale(ownLimit: number): number {
  return Math.min(ownLimit, use(TextScaleLimit));
}

/** The narrowest window, counted at the usual text size, in which words and what stands beside them both fit. */
const ROOMY_FROM = 280;

/** True where enlarged text needs the whole line. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}
