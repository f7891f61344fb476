import { toast } from 'burnt';
import { Platform } from 'react-native';

/** burnt multiplies the duration by 1000 and passes it as ToastAndroid's length flag, in which LONG is 1. */
const ANDROID_LONG_DURATION_S = 0.001;

function presentToast(text: string, durationS: number, haptic: 'none' | 'error'): void {
  // iOS truncates the title and the message at about 34 characters each, or fewer with an icon. Android shows only the
  // title.
  const [title, ...clauses] = Platform.OS === 'ios' ? text.split(/[.:] /) : [text];
  toast({
    title,
    message: clauses.join('. ') || undefined,
    preset: 'none',
    haptic,
    duration: Platform.OS === 'android' ? ANDROID_LONG_DURATION_S : durationS,
  });
}

export function showToast(text: string): void {
  presentToast(text, 3, 'none');
}

export function showErrorToast(text: string): void {
  presentToast(text, 5, 'error');
}
