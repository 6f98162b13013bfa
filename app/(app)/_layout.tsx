export { SignedInLayout as default } from '@/domains/shell/SignedInLayout';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
