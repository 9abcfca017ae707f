export { NearbyScreen as default } from '@/screens/NearbyScreen';
