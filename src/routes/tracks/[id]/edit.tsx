export { TrackEditorScreen as default } from '../../../ui/tracks/TrackEditorScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../../../ui/ScreenErrorBoundary';
