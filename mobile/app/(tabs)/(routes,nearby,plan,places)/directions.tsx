export { DirectionsScreen as default } from '@/screens/DirectionsScreen';
