export { RootLayout as default, ErrorBoundary } from '../features/navigation/root-layout';
