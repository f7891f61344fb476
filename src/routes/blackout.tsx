export { BlackoutScreen as default } from '../ui/timing/BlackoutScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../ui/ScreenErrorBoundary';
