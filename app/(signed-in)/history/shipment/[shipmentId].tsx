export { ShipmentScreen as default } from '@/src/features/upload-history/screens/ShipmentScreen';
