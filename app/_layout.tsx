export { CrashScreen as ErrorBoundary } from '@/domains/shell/FailureScreens';
export { RootLayout as default } from '@/domains/shell/RootLayout';
