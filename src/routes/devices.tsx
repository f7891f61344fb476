export { DevicesScreen as default } from '../ui/devices/DevicesScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../ui/ScreenErrorBoundary';
