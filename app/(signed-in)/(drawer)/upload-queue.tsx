export { UploadQueueScreen as default } from '@/src/features/uploads/screens/UploadQueueScreen';
