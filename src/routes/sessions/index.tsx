export { SessionsScreen as default } from '../../ui/sessions/SessionsScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../../ui/ScreenErrorBoundary';
