export { PlaceScreen as default } from '@/screens/PlaceScreen';
