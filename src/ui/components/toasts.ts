import { toast } from 'burnt';

// Android shows only the title, so the whole text goes there.
export function showToast(text: string): void {
  toast({ title: text, preset: 'none', duration: 3 });
}

export function showErrorToast(text: string): void {
  toast({ title: text, preset: 'error', haptic: 'error', duration: 5 });
}
