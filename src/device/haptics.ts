import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { DevicePorts } from '@/services/ports';

export const haptics: DevicePorts['haptics'] = {
  signalKeyPress() {
    // On Android `selectionAsync` drives the motor directly, ignoring the touch feedback setting.
    if (Platform.OS === 'ios') void Haptics.selectionAsync();
    else void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
  },
  signalSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
