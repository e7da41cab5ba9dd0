export { SignedInLayout as default } from '@/features/shell/signed-in-layout';
// Catches a screen's crash below the root layout, so that the theme still applies.
export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

// A deep link opens on top of the tabs.
export const unstable_settings = { anchor: '(tabs)' };
