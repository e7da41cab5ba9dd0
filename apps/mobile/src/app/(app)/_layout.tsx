export { SignedInLayout as default } from '@/features/shell/signed-in-layout';

// A deep link opens on top of the tabs.
export const unstable_settings = { anchor: '(tabs)' };
