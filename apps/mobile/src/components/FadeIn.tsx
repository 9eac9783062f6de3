import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { easeOut } from '@/theme/motion';

interface FadeInProps {
  /** How far below its place it starts. */
  rise?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function FadeIn({ rise = 0, style, children }: FadeInProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, easeOut.small)), [progress]);
  const entering = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));
  return <Animated.View style={[style, entering]}>{children}</Animated.View>;
}
