export { ItineraryScreen as default } from '@/screens/ItineraryScreen';
