export { RegisterScreen as default } from '@/src/features/loggers/screens/RegisterScreen';
