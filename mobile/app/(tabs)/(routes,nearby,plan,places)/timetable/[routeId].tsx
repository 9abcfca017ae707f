export { TimetableScreen as default } from '@/screens/TimetableScreen';
