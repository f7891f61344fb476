export { LockScreen as default } from '../ui/console/LockScreens';
export { ScreenErrorBoundary as ErrorBoundary } from '../ui/ScreenErrorBoundary';
