export { DevicesScreen as default } from '@/src/features/loggers/screens/DevicesScreen';
