export { CreditsScreen as default } from '@/screens/CreditsScreen';
