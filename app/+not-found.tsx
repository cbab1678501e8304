export { NotFoundRedirect as default } from '@/src/shell/failures/NotFoundRedirect';
