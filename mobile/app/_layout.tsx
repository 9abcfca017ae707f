export { RootLayout as default } from '@/screens/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };
