export { SessionDetailScreen as default } from '../../../ui/sessions/SessionDetailScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../../../ui/ScreenErrorBoundary';
