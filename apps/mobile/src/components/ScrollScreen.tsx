import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrame, type ScreenProps } from '@/components/ScreenFrame';
import { useScreenScroll } from '@/components/useScreenScroll';
import { space } from '@/theme/tokens';

interface ScrollScreenProps extends ScreenProps {
  /** Between children: 24 suits groups, 16 the fields of a form. */
  gap?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

export function ScrollScreen({ gap = space.xl, scrollRef, children, ...frame }: ScrollScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const { scrollY, scrollerProps, refreshControl } = useScreenScroll(frame.onRefresh);
  return (
    <ScreenFrame {...frame} scrollY={scrollY}>
      {({ top, side, footerHeight }) => (
        <KeyboardAwareScrollView
          {...scrollerProps}
          ref={scrollRef}
          refreshControl={refreshControl(top)}
          // Leaves the field's error in view too, above the footer that rides on the keyboard.
          bottomOffset={footerHeight + space.xxl + space.lg}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View
            style={{
              flexGrow: 1,
              gap,
              paddingTop: top + space.sm,
              paddingHorizontal: side,
              paddingBottom: space.xl + (footerHeight > 0 ? 0 : bottom),
            }}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
    </ScreenFrame>
  );
}
