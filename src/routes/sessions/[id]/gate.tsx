export { GateScreen as default } from '../../../ui/tracks/GateScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../../../ui/ScreenErrorBoundary';
