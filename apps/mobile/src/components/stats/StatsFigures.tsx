import type { Stats } from '@cms/contract/stats';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Group } from '@/components/Group';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { percentages } from '@/components/stats/figures';
import { VisitsChart } from '@/components/stats/VisitsChart';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDuration, formatNumber } from '@/lib/format';
import { CONTROL_SCALE } from '@/theme/textSize';
import { space } from '@/theme/tokens';

const DEVICES = [
  { kind: 'mobile', label: 'Mobile', icon: 'phone-portrait-outline' },
  { kind: 'desktop', label: 'Desktop', icon: 'desktop-outline' },
  { kind: 'tablet', label: 'Tablet', icon: 'tablet-landscape-outline' },
] as const;

function Figure({ label, value, lead }: { label: string; value: string; lead?: boolean }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="overline" maxFontSizeMultiplier={CONTROL_SCALE}>
        {label}
      </Text>
      <Text variant={lead ? 'figure' : 'stat'}>{value}</Text>
    </View>
  );
}

function Devices({ devices }: Pick<Stats, 'devices'>) {
  const shares = percentages(DEVICES.map(({ kind }) => devices[kind]));
  return (
    <Card style={styles.devices}>
      {DEVICES.map(({ label, icon }, index) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${shares[index]}%`} style={styles.device}>
          <Icon name={icon} tone="accent" />
          <Text variant="heading">{shares[index]}%</Text>
          <Text variant="label">{label}</Text>
        </View>
      ))}
    </Card>
  );
}

function TopPages({ topPages }: Pick<Stats, 'topPages'>) {
  const most = topPages[0]?.views ?? 1;
  return (
    <Card divided>
      {topPages.map(({ path, views }, index) => (
        <Row
          key={path}
          variant="plain"
          title={path === '/' ? 'Home page' : path}
          leading={
            <Text variant="mono" tone="faint" centered style={styles.place}>
              {index + 1}
            </Text>
          }
          trailing={
            <Text variant="mono" tone="text" style={styles.views}>
              {formatNumber(views)}
            </Text>
          }
        >
          <View aria-hidden style={styles.share}>
            <ProgressBar label={path} value={views / most} />
          </View>
        </Row>
      ))}
    </Card>
  );
}

export function StatsFigures({ stats: { days, totals, avgSeconds, devices, topPages } }: { stats: Stats }) {
  return (
    <>
      <View style={styles.summary}>
        <Figure lead label="Visitors" value={formatNumber(totals.visitors)} />
        <VisitsChart key={days.length} days={days} />
        <View style={styles.pair}>
          <Card style={styles.tile}>
            <Figure label="Page views" value={formatNumber(totals.pageViews)} />
          </Card>
          <Card style={styles.tile}>
            <Figure label="Average time" value={formatDuration(avgSeconds)} />
          </Card>
        </View>
      </View>
      <Group label="Devices">
        <Devices devices={devices} />
      </Group>
      <Group
        label="Most-visited pages"
        note="Measured without cookies, so someone who comes back on another day counts again. Average time is for one page."
      >
        <TopPages topPages={topPages} />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  figure: { gap: space.xs },
  pair: { flexDirection: 'row', gap: space.md },
  tile: { flex: 1 },
  devices: { flexDirection: 'row' },
  device: { flex: 1, alignItems: 'center', gap: space.xs },
  place: { minWidth: space.lg },
  views: { minWidth: 44, textAlign: 'right' },
  share: { marginTop: space.xs },
});
