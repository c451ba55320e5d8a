import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import type { DeviceControls, HapticFeedback } from '../deviceServices';

const HAPTIC_EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

let keepAwakeRequestCount = 0;

export const nativeDeviceControls: DeviceControls = {
  openSystemSettings: () => Linking.openSettings(),

  playHaptic: (feedback) => void HAPTIC_EFFECTS[feedback](),

  keepScreenAwake() {
    // The screen stays on until every tag is released, so each request has its own.
    const tag = `request-${++keepAwakeRequestCount}`;
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
