import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PushTarget } from '@cms/contract/push';

export type Toggled = PushTarget['kind'];

const keyOf = (kind: Toggled) => `cms.notify.${kind}`;

/** On unless it was turned off on this device. It is read each time, so a change in another tab holds too. */
export async function isTurnedOn(kind: Toggled): Promise<boolean> {
  return (await AsyncStorage.getItem(keyOf(kind)).catch(() => null)) !== 'off';
}

export const turn = (kind: Toggled, on: boolean): Promise<void> =>
  on ? AsyncStorage.removeItem(keyOf(kind)) : AsyncStorage.setItem(keyOf(kind), 'off');
