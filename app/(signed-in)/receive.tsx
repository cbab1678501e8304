export { ReceiveScreen as default } from '@/src/features/loggers/screens/ReceiveScreen';
