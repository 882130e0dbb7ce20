import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

/** `action` is `{label, onPress}`; a toast with one, or an error, stays longer. */
export function showToast(message, {action, error = false} = {}) {
  Toast.show({
    type: 'note',
    text1: message,
    props: {action, error},
    visibilityTime: action || error ? 8000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}
