import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';
import type {DateTimePickerProps} from '../types';
import {clampDate} from './clampDate';

/** Opens the system dialog once per mount. A later render changes only its callbacks. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const {mode, value, minimumDate, maximumDate, ...options} = latestProps.current;
    let isOpen = true;

    function reportResult(date: Date | null): void {
      if (!isOpen) {
        return;
      }
      isOpen = false;
      if (date) {
        // The time dialog ignores the limits.
        latestProps.current.onConfirm(clampDate(date, minimumDate, maximumDate));
      } else {
        latestProps.current.onCancel();
      }
    }

    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName: options.timeZone,
      is24Hour: options.uses24HourClock,
      positiveButton: {label: options.confirmLabel},
      negativeButton: {label: options.cancelLabel},
      onValueChange: (_event, date) => reportResult(date),
      onDismiss: () => reportResult(null),
      onError: () => reportResult(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        // It rejects only if the activity, and with it the dialog, is already gone.
        DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
      }
    };
  }, []);

  return null;
}
