import type { IconName } from '@/components/common/Icon';
import type { Mode } from '@/core/timetable/types';

export const MODE_ICONS: Record<Mode | 'walk', IconName> = {
  walk: 'walk',
  bus: 'bus',
  tram: 'train',
  ferry: 'boat',
  rail: 'subway',
};
