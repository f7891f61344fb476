export { TracksScreen as default } from '../../ui/tracks/TracksScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../../ui/ScreenErrorBoundary';
