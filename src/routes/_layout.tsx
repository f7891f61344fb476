export { RootLayout as default } from '../ui/RootLayout';

// A deep link opens its screen above the Console, so the back stack is not empty.
export const unstable_settings = { anchor: 'index' };
