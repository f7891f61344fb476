export { GoLiveScreen as default } from '../ui/broadcast/GoLiveScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../ui/ScreenErrorBoundary';
