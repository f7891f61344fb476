export { ConsoleScreen as default } from '../ui/console/ConsoleScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../ui/ScreenErrorBoundary';
