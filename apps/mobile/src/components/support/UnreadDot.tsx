import { View } from 'react-native';
import { radius } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

/** The row that holds it says "unread" in its own name. */
export function UnreadDot() {
  return <View style={useStyles().dot} />;
}

const useStyles = makeStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.accent },
}));
