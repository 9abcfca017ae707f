import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 720;

/** Whether the screen is so short that controls must give way to the list. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
