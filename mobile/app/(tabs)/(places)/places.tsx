export { PlacesScreen as default } from '@/screens/PlacesScreen';
