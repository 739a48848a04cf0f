export { ErrorBoundary } from '@/bootstrap/ErrorScreens';
export { RootLayout as default } from '@/bootstrap/RootLayout';

export const unstable_settings = { anchor: '(tabs)' };
