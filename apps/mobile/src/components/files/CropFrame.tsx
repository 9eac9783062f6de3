import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { moved, resized, type Area, type Corner } from '@/components/files/cropArea';
import { layout } from '@/theme/tokens';
import type { Size } from '@/uploads/formats';

const CORNERS: Corner[] = [
  { x: 'left', y: 'top' },
  { x: 'right', y: 'top' },
  { x: 'left', y: 'bottom' },
  { x: 'right', y: 'bottom' },
];
/** The frame is this much larger than the photo on each side, since a touch outside a view's parent is lost on Android. */
export const HANDLE_REACH = layout.target / 2;

interface CropFrameProps {
  /** The photo as it is shown. */
  size: Size;
  area: Area;
  ratio: number | undefined;
  onChange: (area: Area) => void;
}

/** The area to keep, drawn over the photo: drag it to move it, or a corner to resize it. */
export function CropFrame({ size, area, ratio, onChange }: CropFrameProps) {
  const [grabbed, setGrabbed] = useState(area);
  const drag = (change: (dx: number, dy: number) => Area) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => setGrabbed(area))
      .onUpdate(({ translationX, translationY }) =>
        onChange(change(translationX / size.width, translationY / size.height)),
      );

  const left = area.x * size.width;
  const top = area.y * size.height;
  const width = area.width * size.width;
  const height = area.height * size.height;
  const outside = {
    borderLeftWidth: left,
    borderTopWidth: top,
    borderRightWidth: Math.max(size.width - left - width, 0),
    borderBottomWidth: Math.max(size.height - top - height, 0),
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.shade, outside]} />
      <GestureDetector gesture={drag((dx, dy) => moved(grabbed, dx, dy))}>
        <View
          accessible
          role="img"
          aria-label="Area to keep"
          style={[styles.area, { left: left + HANDLE_REACH, top: top + HANDLE_REACH, width, height }]}
        >
          <View style={[styles.thirds, styles.columns]} />
          <View style={[styles.thirds, styles.rows]} />
        </View>
      </GestureDetector>
      {CORNERS.map((corner) => (
        <GestureDetector key={corner.x + corner.y} gesture={drag((dx, dy) => resized(grabbed, corner, dx, dy, ratio))}>
          <View
            collapsable={false}
            style={[
              styles.handle,
              { left: corner.x === 'left' ? left : left + width, top: corner.y === 'top' ? top : top + height },
            ]}
          >
            <View style={styles.knob} />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

// These lie on the photo, so they are the same in both themes.
const styles = StyleSheet.create({
  shade: { position: 'absolute', inset: HANDLE_REACH, borderColor: '#00000099', pointerEvents: 'none' },
  area: { position: 'absolute', borderWidth: 1.5, borderColor: 'white' },
  thirds: { position: 'absolute', borderColor: '#ffffff66', pointerEvents: 'none' },
  columns: { top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  rows: { left: 0, right: 0, top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
  handle: {
    position: 'absolute',
    width: layout.target,
    height: layout.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 18, height: 18, borderRadius: 9, backgroundColor: 'white', boxShadow: '0 0 0 1px #00000066' },
});
