export { RemoteSessionScreen as default } from '@/src/features/upload-history/screens/RemoteSessionScreen';
