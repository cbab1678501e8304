export { SignedInLayout as default } from '@/src/shell/layouts/SignedInLayout';

/** A screen that a link opens has the drawer below it. */
export const unstable_settings = { anchor: '(drawer)' };
