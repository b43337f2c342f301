import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n';
import { useLook } from '../../theme';
import { useFormat } from '../../utils/format';
import { Button } from './Button';
import { FieldButton } from './FieldButton';
import type { MomentInputProps } from './MomentFields';
import { Sheet } from './Sheet';

const PATTERNS = { time: 'HH:mm', date: 'yyyy-MM-dd' };

/** No zone changed its clocks on this day, so every time exists on it. */
const PLAIN_DAY = '2021-01-20';

export function MomentInput({ mode, value, onChange, ...field }: MomentInputProps) {
  const { t } = useTranslation();
  const { scheme, tones } = useLook();
  const language = useLanguage();
  const format = useFormat();
  const [draft, setDraft] = useState<Date | null>(null);

  const accept = (picked: Date) => {
    setDraft(null);
    onChange(DateTime.fromJSDate(picked).toFormat(PATTERNS[mode], { locale: 'en' }));
  };

  const open = () => {
    const written = mode === 'time' ? `${PLAIN_DAY}T${value || '00:00'}` : value;
    const start = written ? DateTime.fromISO(written).toJSDate() : new Date();
    if (Platform.OS === 'ios') setDraft(start);
    else {
      DateTimePickerAndroid.open({
        mode,
        value: start,
        is24Hour: true,
        onValueChange: (_event, picked) => accept(picked),
      });
    }
  };

  return (
    <>
      <FieldButton
        {...field}
        icon={mode === 'time' ? Clock : Calendar}
        text={mode === 'date' && value ? format.calendarDate(value) : value}
        placeholder={t('choose')}
        onPress={open}
      />
      {draft && (
        <Sheet
          visible
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('done')} onPress={() => accept(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'time' ? 'spinner' : 'inline'}
            value={draft}
            locale={language}
            themeVariant={scheme}
            accentColor={tones.accent.solid}
            onValueChange={(_event, picked) => setDraft(picked)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
