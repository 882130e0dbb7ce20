import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Keyboard, Platform, Pressable, StyleSheet, Text} from 'react-native';
import {dayOf, instantAt, timeOf} from '../../domain/dates';

// A modern day on which no clocks change, so that every time exists on it.
const ANY_DAY = '2025-01-15';

/**
 * The phone's picker for a day ("YYYY-MM-DD") or a time ("HH:mm"). `shown` is
 * the value in words, and `suggested` is where an empty picker starts.
 */
export function DateTimeInput({
  mode,
  value,
  suggested,
  shown,
  label,
  language,
  dark,
  onChange,
  style,
}) {
  const [open, setOpen] = useState(false);
  const wheelShows = open && value !== '';
  const isDate = mode === 'date';
  const start = value || suggested;
  const picker = {
    mode,
    value: new Date(
      isDate ? instantAt(start, '12:00') : instantAt(ANY_DAY, start),
    ),
    onValueChange: (_, picked) =>
      onChange((isDate ? dayOf : timeOf)(picked.getTime())),
  };

  function onPress() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({...picker, is24Hour: !language.twelveHour});
      return;
    }
    // The wheel reports only when it moves, so what it first shows is the value.
    if (!wheelShows) onChange(start);
    setOpen(!wheelShows);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${shown}`}
        onPress={onPress}
        style={({pressed}) => pressed && styles.pressed}>
        <Text style={style}>{shown}</Text>
      </Pressable>
      {wheelShows && (
        <DateTimePicker
          {...picker}
          display="spinner"
          locale={language.dateLocale}
          themeVariant={dark ? 'dark' : 'light'}
          style={styles.wheel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  wheel: {alignSelf: 'center'},
});
