export { StreetViewScreen as default } from '@/screens/StreetViewScreen';
