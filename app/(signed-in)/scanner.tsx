export { ScannerScreen as default } from '@/src/features/scanner/screens/ScannerScreen';
