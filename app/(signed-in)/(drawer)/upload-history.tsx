export { UploadHistoryScreen as default } from '@/src/features/upload-history/screens/UploadHistoryScreen';
