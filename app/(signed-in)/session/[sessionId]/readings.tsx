export { ReadingsScreen as default } from '@/src/features/sessions/screens/ReadingsScreen';
