export { StackLayout as default } from '@/screens/StackLayout';

/** The first screen of each tab's stack, which is also where a deep link goes back to. */
export const unstable_settings = {
  routes: { anchor: 'index' },
  nearby: { anchor: 'nearby' },
  plan: { anchor: 'plan' },
  places: { anchor: 'places' },
};
