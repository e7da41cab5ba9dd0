export { SignedInLayout as default } from '@/features/shell/signed-in-layout';
// Catches a screen's crash below the root layout, which then keeps its one session.
export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

// A deep link opens on top of the tabs.
export const unstable_settings = { anchor: '(tabs)' };
