export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';
export { RootLayout as default } from '@/components/navigation/RootLayout';
