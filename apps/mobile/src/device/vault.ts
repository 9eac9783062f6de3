import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'cms.credentials';
const WRITTEN_HERE = 'cms.installed';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let remembered: Promise<string | null> | undefined;

// The iOS keychain outlives an uninstall, and a fresh install must not come up signed in.
async function load() {
  return (await AsyncStorage.getItem(WRITTEN_HERE)) ? SecureStore.getItemAsync(KEY, options) : null;
}

/** The one secret that the app keeps. */
export const vault = {
  read: (): Promise<string | null> =>
    (remembered ??= load().catch(() => {
      remembered = undefined;
      return null;
    })),
  async write(secret: string | null): Promise<void> {
    remembered = Promise.resolve(secret);
    if (secret === null) return SecureStore.deleteItemAsync(KEY, options);
    await SecureStore.setItemAsync(KEY, secret, options);
    await AsyncStorage.setItem(WRITTEN_HERE, 'yes');
  },
  /** Nothing else writes to a phone's vault. */
  onChangeInOtherTab(_listener: () => void): void {},
};
