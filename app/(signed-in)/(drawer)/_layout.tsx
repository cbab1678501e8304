export { DrawerLayout as default } from '@/src/shell/layouts/DrawerLayout';
