import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { Route } from '@/core/timetable/types';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getLiveryColors, getTextColorOn } from '@/theme/liveries';
import { createThemedStyles } from '@/theme/theme';

import { MODE_ICONS } from './modeIcons';

/**
 * A vehicle in its operator's colour, showing the route number or the mode.
 * The second operator of a joint route colours the lower band. The enclosing row carries the label.
 */
export function RouteBadge({ route }: { route: Route }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [mainColor, jointColor] = getLiveryColors(route);
  const textColor = getTextColorOn(mainColor);

  return (
    <View aria-hidden style={styles.badge}>
      {route.mode !== 'ferry' && (
        <View style={styles.wheels}>
          <View style={styles.wheel} />
          <View style={styles.wheel} />
        </View>
      )}
      <View
        style={[
          styles.body,
          isLargeText && styles.wideBody,
          route.mode === 'ferry' && styles.hull,
          { backgroundColor: mainColor },
        ]}
      >
        <View style={styles.sign}>
          {route.shortName ? (
            <AppText
              color={textColor}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={[styles.number, route.shortName.length > 3 && styles.longNumber]}
            >
              {route.shortName}
            </AppText>
          ) : (
            <Icon name={MODE_ICONS[route.mode]} size={19} color={textColor} />
          )}
        </View>
        {jointColor && <View style={[styles.jointBand, { backgroundColor: jointColor }]} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { paddingBottom: 4 },
  body: { minWidth: 54, minHeight: 34, borderRadius: 8, overflow: 'hidden' },
  wideBody: { minWidth: 62 },
  hull: { borderBottomLeftRadius: 18, borderBottomRightRadius: 18 },
  sign: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 3 },
  number: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  longNumber: { fontSize: 15, letterSpacing: -0.4 },
  jointBand: { height: 9 },
  wheels: {
    position: 'absolute',
    bottom: 0,
    left: 8,
    right: 8,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  wheel: { width: 9, height: 8, borderRadius: 2.5, backgroundColor: colors.wheel },
}));
