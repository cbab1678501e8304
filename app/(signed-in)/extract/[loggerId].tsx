export { ExtractScreen as default } from '@/src/features/extraction/screens/ExtractScreen';
