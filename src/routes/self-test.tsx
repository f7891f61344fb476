export { SelfTestScreen as default } from '../ui/selfTest/SelfTestScreen';
export { ScreenErrorBoundary as ErrorBoundary } from '../ui/ScreenErrorBoundary';
