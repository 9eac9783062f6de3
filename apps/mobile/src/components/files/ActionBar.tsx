import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { centredColumn, hairline } from '@/theme/surfaces';
import { layout, space } from '@/theme/tokens';
import { makeStyles, usePalette } from '@/theme/usePalette';

export interface BarAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  busy?: boolean;
  danger?: boolean;
}

interface ActionBarProps {
  actions: (BarAction | false | undefined)[];
  /** The tab bar under it already clears the home bar. */
  overTabs?: boolean;
}

/** A screen's `footer` of equal actions. */
export function ActionBar({ actions, overTabs }: ActionBarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="toolbar" style={[styles.bar, overTabs ? styles.inset : { paddingBottom: bottom }]}>
      <View style={styles.row}>{actions.map((action) => action && <Action key={action.icon} {...action} />)}</View>
    </View>
  );
}

function Action({ label, icon, onPress, disabled, busy, danger }: BarAction) {
  const styles = useStyles();
  const colors = usePalette();
  const tone = danger ? 'danger' : 'accentText';
  return (
    <Touchable {...{ label, disabled }} aria-busy={busy} onPress={busy ? undefined : onPress} style={styles.action}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={22} tone={tone} />
      )}
      <Text variant="label" tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: hairline, borderColor: colors.edge, backgroundColor: colors.raised },
  inset: { backgroundColor: colors.inset },
  row: { ...centredColumn(layout.formWidth), flexDirection: 'row' },
  action: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
  spinner: { height: 22 },
}));
