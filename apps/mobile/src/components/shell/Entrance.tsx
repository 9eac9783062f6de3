import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirmSignOut } from '@/components/settings/confirmSignOut';
import { Text } from '@/components/Text';
import { reloadManifest } from '@/services/manifest';
import { UNREACHABLE } from '@/services/problem';
import { signIn } from '@/session/signIn';
import { useOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { centredColumn } from '@/theme/surfaces';
import { space } from '@/theme/tokens';
import { makeStyles, usePalette } from '@/theme/usePalette';
import mark from '../../../assets/splash.png';

/** Covers the app until someone is signed in and their sections are known. */
export function Entrance() {
  const styles = useStyles();
  const colors = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const signedIn = useSession((session) => session.status === 'signedIn');
  return (
    <View style={[StyleSheet.absoluteFill, styles.page]}>
      <LinearGradient
        colors={[colors.accentSoft, `${colors.accent}00`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.7, y: 0.6 }}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView contentContainerStyle={[styles.column, { paddingTop: top, paddingBottom: bottom + space.xl }]}>
        <View style={styles.welcome}>
          <Image source={mark} aria-hidden style={styles.mark} />
          <Text variant="title" role="heading" aria-level={1} centered>
            Site Manager
          </Text>
          <Text variant="row" weight="400" tone="supporting" centered>
            Your website’s news, photos and documents, always at hand.
          </Text>
        </View>
        <View style={styles.foot}>{signedIn ? <AwaitingSections /> : <SignIn />}</View>
      </ScrollView>
    </View>
  );
}

function SignIn() {
  const styles = useStyles();
  const notice = useSession((session) => session.notice);
  const [busy, setBusy] = useState(false);
  async function start() {
    useSession.setState({ notice: null });
    setBusy(true);
    await signIn();
    setBusy(false);
  }
  return (
    <>
      {notice !== null && <Banner tone="danger" title={notice} />}
      <Button label="Sign in" busy={busy} onPress={start} style={styles.button} />
      <Text variant="label" weight="400" centered>
        Accounts are issued by your administrator.
      </Text>
    </>
  );
}

/** Signed in, on a device that holds no manifest yet. */
function AwaitingSections() {
  const online = useOnline();
  return (
    <>
      {!online && <Banner icon="cloud-offline-outline" title="Offline" message={UNREACHABLE} />}
      <Button label="Try again" busy={online} onPress={reloadManifest} />
      <Button label="Sign out" variant="text" onPress={confirmSignOut} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { backgroundColor: colors.page },
  column: { ...centredColumn(388), flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xl },
  welcome: { flexGrow: 1, maxHeight: 680, alignItems: 'center', justifyContent: 'center', gap: space.md },
  mark: { width: 132, height: 132 },
  foot: { gap: space.lg, paddingTop: space.xl },
  button: { minHeight: 52 },
}));
