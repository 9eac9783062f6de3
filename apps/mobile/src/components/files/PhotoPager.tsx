import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FileImage } from '@/components/files/FileImage';
import { clamp, fitted, indexAfterSwipe, withinStage, ZOOM, zoomedAbout } from '@/components/files/zoom';
import { easeOut } from '@/theme/motion';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import type { Size } from '@/uploads/formats';

interface PhotoPagerProps {
  ids: readonly string[];
  index: number;
  onIndex: (index: number) => void;
  stage: Size;
  /** Of the photo at `index`. Its whole bytes cover its thumbnail once they are on the device. */
  photo: { label: string; size: Size | undefined; uri: string | undefined; seeThrough: boolean };
}

const PREVIEW_WIDTH = 300;
const RESISTANCE = 0.3;

/** Pinch and double-tap zoom. A drag moves a zoomed photo, and otherwise leads to the next one. */
export function PhotoPager({ ids, index, onIndex, stage, photo }: PhotoPagerProps) {
  const { width, height } = stage;
  const picture = fitted(photo.size ?? stage, stage);
  const count = ids.length;
  const step = width + space.lg;
  /** In photos, so that a turned phone keeps its place. */
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    position.set(withTiming(index, easeOut.large));
    scale.set(1);
    x.set(0);
    y.set(0);
  }, [index, position, scale, x, y]);

  function zoomTo(wanted: number, focalX: number, focalY: number, animated: boolean) {
    'worklet';
    const next = clamp(wanted, 1, ZOOM.most);
    const factor = next / scale.get();
    const nextX = withinStage(zoomedAbout(focalX - width / 2, x.get(), factor), picture.width, next, width);
    const nextY = withinStage(zoomedAbout(focalY - height / 2, y.get(), factor), picture.height, next, height);
    scale.set(animated ? withTiming(next, easeOut.large) : next);
    x.set(animated ? withTiming(nextX, easeOut.large) : nextX);
    y.set(animated ? withTiming(nextY, easeOut.large) : nextY);
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoomTo(scale.get() * scaleChange, focalX, focalY, false);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(space.xl)
    .onEnd((tap) => zoomTo(scale.get() > ZOOM.noticeable ? 1 : ZOOM.doubleTap, tap.x, tap.y, true));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (scale.get() > 1) {
        x.set(withinStage(x.get() + changeX, picture.width, scale.get(), width));
        y.set(withinStage(y.get() + changeY, picture.height, scale.get(), height));
      } else if (numberOfPointers === 1) {
        const pastEnd = position.get() < 0 || position.get() > count - 1;
        position.set(position.get() - (changeX / step) * (pastEnd ? RESISTANCE : 1));
      }
    })
    .onEnd(({ velocityX }) => {
      const drag = (index - position.get()) * step;
      const next = scale.get() > 1 || drag === 0 ? index : indexAfterSwipe(index, count, drag, velocityX, width);
      position.set(withTiming(next, easeOut.large));
      if (next !== index) scheduleOnRN(onIndex, next);
    });

  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * step }] }));
  const first = Math.max(index - 1, 0);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.strip, sliding]}>
          {ids.slice(first, index + 2).map((id, offset) => (
            <Slide
              key={id}
              id={id}
              frame={{ left: (first + offset) * step, width, height }}
              photo={first + offset === index ? photo : undefined}
              zoom={{ scale, x, y }}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface SlideProps {
  id: string;
  frame: Size & { left: number };
  /** Undefined for a neighbour, which is never zoomed. */
  photo: PhotoPagerProps['photo'] | undefined;
  zoom: Record<'scale' | 'x' | 'y', SharedValue<number>>;
}

function Slide({ id, frame, photo, zoom: { scale, x, y } }: SlideProps) {
  const { outline } = usePalette();
  const current = photo !== undefined;
  const zooming = useAnimatedStyle(() => ({
    transform: [
      { translateX: current ? x.get() : 0 },
      { translateY: current ? y.get() : 0 },
      { scale: current ? scale.get() : 1 },
    ],
  }));
  return (
    <Animated.View
      {...(photo && { accessible: true, role: 'img', 'aria-label': photo.label })}
      style={[styles.slide, frame, zooming]}
    >
      {photo?.seeThrough && <View style={[fitted(photo.size ?? frame, frame), { backgroundColor: outline }]} />}
      <FileImage fileId={id} width={PREVIEW_WIDTH} fit="contain" unmarked style={styles.picture} />
      {photo?.uri ? (
        <Image
          accessibilityLabel=""
          source={{ uri: photo.uri }}
          contentFit="contain"
          cachePolicy="none"
          // A stored photo is small enough to keep whole for zooming; one still queued may be huge.
          allowDownscaling={photo.size === undefined}
          style={styles.picture}
        />
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden' },
  strip: { flex: 1, pointerEvents: 'none' },
  slide: { position: 'absolute', top: 0, alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
});
