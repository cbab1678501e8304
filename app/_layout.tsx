export { RootLayout as default } from '@/src/shell/layouts/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/src/shell/failures/CrashScreen';
