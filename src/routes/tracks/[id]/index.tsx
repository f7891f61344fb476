export { TrackHistoryScreen as default } from '../../../ui/sessions/TrackHistoryScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../../../ui/ScreenErrorBoundary';
