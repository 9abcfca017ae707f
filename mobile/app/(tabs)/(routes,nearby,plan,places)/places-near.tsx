export { PlacesNearScreen as default } from '@/screens/PlacesScreen';
