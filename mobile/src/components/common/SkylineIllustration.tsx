import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createThemedStyles, useColors } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

const HILLS = 'M0 96C22 70 40 44 66 46c22 2 28 20 50 14 20-6 30-22 50-12 14 8 22 28 34 48z';
const TOWERS =
  'M14 96V72h12v24zm16 0V52l6-8 6 8v44zm16 0V64h14v32zm94 0V58l14-14v52zm18 0V30q6-9 12 0v66zm16 0V70h13v26z';
const WAVES = 'M4 96h192M30 105h34m12 0h14m30 0h50M58 113h24m22 0h40';

/** Victoria Harbour behind a stop sign that shows `icon`. */
export function SkylineIllustration({ icon }: { icon: IconName }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Svg width={200} height={116}>
        <Circle cx={44} cy={24} r={11} fill={colors.callToAction} />
        <Path d={HILLS} fill={colors.tint} />
        <Path d={TOWERS} fill={colors.brand} opacity={0.25} />
        <Path d={WAVES} stroke={colors.brand} strokeWidth={2} strokeLinecap="round" opacity={0.3} />
        <Path d="M100 60v36" stroke={colors.brand} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <View style={styles.sign}>
        <Icon name={icon} size={26} color={colors.brand} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sign: {
    position: 'absolute',
    top: 12,
    left: 72,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    borderWidth: 4,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
}));
