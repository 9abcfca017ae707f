import type { ReactNode } from 'react';

import { formatIsoTime } from '@/core/time';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { FONT_FAMILY } from '@/theme/metrics';
import { useColors, useIsDarkTheme } from '@/theme/theme';

export function DateTimeInput({ valueMs, onChange }: DateTimePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      value={formatIsoTime(valueMs).slice(0, 16)}
      onChange={({ target }) => target.value && onChange(Date.parse(`${target.value}+08:00`))}
      style={{
        height: 52,
        padding: '0 14px',
        border: 0,
        borderRadius: 12,
        font: `500 17px ${FONT_FAMILY}`,
        color: colors.text,
        background: colors.field,
        colorScheme: useIsDarkTheme() ? 'dark' : 'light',
      }}
    />
  );
}
