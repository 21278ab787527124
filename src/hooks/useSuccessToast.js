import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useAdapters } from '../context/AdaptersContext';
import { logError } from '../utils/logError';

export function useSuccessToast() {
  const { haptics } = useAdapters();
  return function showSuccess(message) {
    Toast.show({ type: 'success', text1: message });
    AccessibilityInfo.announceForAccessibility(message);
    haptics.playSuccess().catch(logError);
  };
}
