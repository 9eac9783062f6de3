import type { StatDay } from '@cms/contract/stats';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { AXIS_SECTIONS, SERIES } from '@/components/stats/figures';
import { hairline } from '@/theme/surfaces';
import { radius } from '@/theme/tokens';
import { makeStyles, usePalette } from '@/theme/usePalette';

export const PLOT_HEIGHT = 132;
/** Free above the top line, for a mark on it. */
export const HEADROOM = 10;
const DOT = 8;

interface VisitsPlotProps {
  days: StatDay[];
  chosen: StatDay;
  /** The value at the top line. */
  top: number;
  width: number;
}

/** The two lines, with a mark on the chosen day. */
export function VisitsPlot({ days, chosen, top, width }: VisitsPlotProps) {
  const styles = useStyles();
  const colors = usePalette();
  const spacing = width / (days.length - 1);
  return (
    <View style={styles.plot}>
      <View style={styles.rules}>
        {Array.from({ length: AXIS_SECTIONS + 1 }, (_, index) => (
          <View key={index} style={styles.rule} />
        ))}
      </View>
      {width > 0 && (
        <View style={styles.lines}>
          <LineChart
            dataSet={[...SERIES].reverse().map(({ key, tone }) => ({
              data: days.map((each) => ({ value: each[key] })),
              color: colors[tone],
              startFillColor: colors[tone],
              endFillColor: colors[tone],
              startOpacity: 0.2,
              endOpacity: 0,
            }))}
            {...{ width, spacing }}
            areaChart
            height={PLOT_HEIGHT}
            // The library draws its lines one point above its axis.
            yAxisExtraHeight={HEADROOM + 1}
            maxValue={top}
            noOfSections={AXIS_SECTIONS}
            thickness={2}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            hideDataPoints
            disableScroll
          />
        </View>
      )}
      <View style={[styles.cursor, { left: days.indexOf(chosen) * spacing }]}>
        {SERIES.map(({ key, tone }) => (
          <View
            key={key}
            style={[styles.point, { backgroundColor: colors[tone], bottom: (chosen[key] / top) * PLOT_HEIGHT }]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plot: { height: HEADROOM + PLOT_HEIGHT, pointerEvents: 'none' },
  lines: { position: 'absolute', top: 0, left: 0, right: 0 },
  rules: { position: 'absolute', top: HEADROOM, left: 0, right: 0, bottom: 0, justifyContent: 'space-between' },
  rule: { height: hairline, backgroundColor: colors.edge },
  cursor: { position: 'absolute', top: HEADROOM, bottom: 0, width: 1, backgroundColor: colors.floatingEdge },
  point: {
    position: 'absolute',
    left: (1 - DOT) / 2,
    width: DOT,
    height: DOT,
    marginBottom: -DOT / 2,
    borderRadius: radius.full,
  },
}));
