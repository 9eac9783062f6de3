import type { StatDay } from '@cms/contract/stats';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Card } from '@/components/Card';
import { AXIS_SECTIONS, axisTop, SERIES } from '@/components/stats/figures';
import { HEADROOM, PLOT_HEIGHT, VisitsPlot } from '@/components/stats/VisitsPlot';
import { Text } from '@/components/Text';
import { formatCount, formatNumber, formatShortDate } from '@/lib/format';
import { radius, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

/** Daily visitors and page views. The figures above it are those of the day last touched, and at first today's. */
export function VisitsChart({ days }: { days: StatDay[] }) {
  const colors = usePalette();
  const last = days.length - 1;
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState(last);
  const day = days[chosen];
  if (!day) return null;

  const top = axisTop(Math.max(...days.map(({ pageViews }) => pageViews)));
  const spacing = width / last;
  const choose = (index: number) => setChosen(Math.min(Math.max(Math.round(index), 0), last));
  const follow = ({ nativeEvent }: GestureResponderEvent) => choose(nativeEvent.locationX / spacing);
  const readout = [formatShortDate(day.date), ...SERIES.map(({ key, noun }) => formatCount(day[key], noun))];
  const levels = Array.from({ length: AXIS_SECTIONS + 1 }, (_, index) => top - (index * top) / AXIS_SECTIONS);

  return (
    <Card>
      <View style={styles.readout}>
        <Text weight="600" style={styles.grow}>
          {readout[0]}
        </Text>
        {SERIES.map(({ key, tone }, index) => (
          <View key={key} style={styles.key}>
            <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
            <Text variant="label">{readout[index + 1]}</Text>
          </View>
        ))}
      </View>
      <View style={styles.axes}>
        <View style={styles.levels} aria-hidden>
          {levels.map((level) => (
            <Text key={level} variant="mono" tone="faint" maxFontSizeMultiplier={1}>
              {formatNumber(level)}
            </Text>
          ))}
        </View>
        <View style={styles.grow}>
          <View
            accessible
            role="slider"
            tabIndex={0}
            aria-label="Daily visitors and page views"
            aria-valuemin={0}
            aria-valuemax={last}
            aria-valuenow={chosen}
            aria-valuetext={readout.join(', ')}
            accessibilityActions={STEPS}
            onAccessibilityAction={({ nativeEvent }) =>
              choose(chosen + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            {...{
              onKeyDown: ({ key }: { key: string }) =>
                choose(chosen + Number(key === 'ArrowRight') - Number(key === 'ArrowLeft')),
            }}
            onStartShouldSetResponder={() => true}
            onResponderGrant={follow}
            onResponderMove={follow}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <VisitsPlot {...{ days, top, width }} chosen={day} />
          </View>
          <View style={styles.dates}>
            {[days[0], days[last]].map(
              (end) =>
                end && (
                  <Text key={end.date} variant="caption">
                    {formatShortDate(end.date)}
                  </Text>
                ),
            )}
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  readout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.full },
  axes: { flexDirection: 'row', gap: space.sm },
  levels: {
    height: PLOT_HEIGHT + 16,
    marginTop: HEADROOM - 8,
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginTop: space.sm },
});
