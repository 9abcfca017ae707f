import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';

import { formatClockTime } from '@/core/time';
import { useIsDarkTheme } from '@/theme/theme';
import { formatDate } from '@/translations/formatDate';

import type { DateTimePickerProps } from '../dateTimePicker';

const TIME_ZONE = 'Asia/Hong_Kong';

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <DialogButtons {...props} /> : <InlineWheels {...props} />;
}

function InlineWheels({ valueMs, onChange }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      timeZoneName={TIME_ZONE}
      locale={t('settings.locale')}
      themeVariant={useIsDarkTheme() ? 'dark' : 'light'}
      value={new Date(valueMs)}
      onValueChange={(_, date) => onChange(date.getTime())}
      style={styles.wheels}
    />
  );
}

/** Android has no inline picker, only one dialog for the date and one for the time. */
function DialogButtons({ valueMs, onChange }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();

  function renderButton(mode: 'date' | 'time', icon: string, text: string): ReactNode {
    const openDialog = (): void =>
      DateTimePickerAndroid.open({
        mode,
        is24Hour: true,
        timeZoneName: TIME_ZONE,
        value: new Date(valueMs),
        onValueChange: (_, date) => onChange(date.getTime()),
      });
    return (
      <Button
        mode="contained-tonal"
        icon={icon}
        accessibilityLabel={t(`settings.picker.${mode}`, { value: text })}
        onPress={openDialog}
        style={styles.button}
        contentStyle={styles.buttonContent}
      >
        {text}
      </Button>
    );
  }

  return (
    <View style={styles.buttons}>
      {renderButton('date', 'calendar-outline', formatDate(t, valueMs))}
      {renderButton('time', 'time-outline', formatClockTime(valueMs))}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, borderRadius: 12 },
  buttonContent: { minHeight: 52 },
});
