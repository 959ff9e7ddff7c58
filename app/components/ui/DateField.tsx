import type { Day } from '@gym-finder/core/contract/common';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { usePagePalette } from '../../context/AppearanceContext';
import { useLanguage } from '../../context/LanguageContext';
import { useToday } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { FieldFrame } from './TextField';
import { Touchable } from './Touchable';

export interface DateFieldProps {
  label: string;
  value: Day | undefined;
  min?: Day;
  max?: Day;
  hint?: string;
  /** Called only with a date from `min` to `max`. */
  onChange(day: Day): void;
}

// The pickers work in the phone's zone, so a day goes in and comes out as that zone's noon.
const localNoon = (day: Day): Date => new Date(`${day}T12:00:00`);
const localDay = (date: Date): Day =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);

export function DateField({ label, value, min, max, hint, onChange }: DateFieldProps): ReactNode {
  const { t, weekdayAndDay } = useWording();
  const { language } = useLanguage();
  const palette = usePagePalette();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const shown = value ? weekdayAndDay(value) : t('date.choose');
  const start = value ?? min ?? today;
  const picker = {
    value: localNoon(start),
    minimumDate: min ? localNoon(min) : undefined,
    maximumDate: max ? localNoon(max) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(localDay(date)),
  };
  const done = (): void => {
    onChange(start);
    setOpen(false);
  };
  return (
    <FieldFrame label={label} hint={hint}>
      <Touchable
        aria-label={`${label}, ${shown}`}
        style={styles.value}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true)
        }
      >
        <AppText tone={value ? 'text' : 'muted'} style={styles.text}>
          {shown}
        </AppText>
        <Icon name="calendar-outline" size={20} />
      </Touchable>
      {open && (
        <Dialog
          title={label}
          onClose={() => setOpen(false)}
          actions={<Button label={t('common.done')} onPress={done} />}
        >
          <DateTimePicker
            {...picker}
            style={styles.calendar}
            display="inline"
            locale={language}
            accentColor={palette.text}
            themeVariant={palette.scheme}
          />
        </Dialog>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: SPACE.md,
  },
  text: { flex: 1 },
  calendar: { alignSelf: 'center' },
});
