export { SessionDetailScreen as default } from '@/src/features/sessions/screens/SessionDetailScreen';
