export { LicensesScreen as default } from '../ui/licenses/LicensesScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../ui/ScreenErrorBoundary';
