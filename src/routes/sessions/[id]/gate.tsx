export { GateScreen as default } from '../../../ui/timing/GateScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../../../ui/ScreenErrorBoundary';
