import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { success: 3000, info: 4000, error: 7000 };

export function showToast(message: string, type: keyof typeof VISIBILITY_MS = 'success'): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: VISIBILITY_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(message);
}
