export { AnalysisScreen as default } from '../../../ui/analysis/AnalysisScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../../../ui/ScreenErrorBoundary';
