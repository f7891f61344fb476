export { SyncScreen as default } from '../ui/sync/SyncScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../ui/ScreenErrorBoundary';
