export { RootLayout as default } from '../ui/RootLayout';

// A deep link opens its screen above the Console, so Back has somewhere to go.
export const unstable_settings = { anchor: 'index' };
