import * as Haptics from 'expo-haptics';

// A phone without a motor refuses; the action itself has still happened.
const felt = (play: () => Promise<void>) => (): void => void play().catch(() => undefined);

export const haptics = {
  selection: felt(() => Haptics.selectionAsync()),
  toggle: felt(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  hold: felt(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: felt(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: felt(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
