import SystemDateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {useTheme} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';
import type {DateTimePickerProps} from '../types';
import {clampDate} from './clampDate';

/** The system's wheels in a dialog. Only the `spinner` display honours `locale`. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const {mode, minimumDate, maximumDate, onConfirm, onCancel} = props;
  const {isDark, colors} = useTheme();
  const {i18n} = useTranslation();
  // The wheels move an initial value into the limits without reporting it.
  const [selectedDate, setSelectedDate] = useState(() =>
    clampDate(props.value, minimumDate, maximumDate),
  );
  // iOS has no option for the clock format; it follows the locale.
  const timeLocale = props.uses24HourClock ? 'en_GB' : 'en_US';

  return (
    <Dialog title={props.title} onClose={onCancel}>
      <View style={styles.wheels}>
        <SystemDateTimePicker
          display="spinner"
          mode={mode}
          value={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          timeZoneName={props.timeZone}
          locale={mode === 'time' ? timeLocale : i18n.language}
          themeVariant={isDark ? 'dark' : 'light'}
          textColor={colors.text}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
      <Button label={props.confirmLabel} onPress={() => onConfirm(selectedDate)} />
      <Button label={props.cancelLabel} variant="neutral" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The wheels have a fixed width that exceeds the dialog's content on a small phone.
  wheels: {alignItems: 'center', marginHorizontal: -SPACING.margin, overflow: 'hidden'},
});
