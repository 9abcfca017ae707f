import type { ReactNode } from 'react';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { joinPhrases } from '@/translations/joinText';

interface LocationRowProps {
  icon: IconName;
  color?: string;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function LocationRow({
  icon,
  color,
  title,
  subtitle,
  onPress,
}: LocationRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile name={icon} color={color} />}
      title={title}
      subtitle={subtitle}
      label={joinPhrases(title, subtitle)}
      onPress={onPress}
    />
  );
}
