export { StopScreen as default } from '@/screens/StopScreen';
