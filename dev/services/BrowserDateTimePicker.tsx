import moment from 'moment-timezone';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../../src/services/types';
import {showDialog} from './showDialog';

const INPUT_FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

async function pickDateTime(props: DateTimePickerProps): Promise<void> {
  const {mode, value, timeZone, minimumDate, maximumDate} = props;
  const formatDate = (date: Date, part = mode): string =>
    moment.tz(date, timeZone).format(INPUT_FORMATS[part]);
  const parts = {date: formatDate(value, 'date'), time: formatDate(value, 'time')};

  const isConfirmed = await showDialog<true>(props.title, finish => (
    <>
      <input
        type={mode}
        aria-label={props.title}
        defaultValue={parts[mode]}
        min={minimumDate && formatDate(minimumDate)}
        max={maximumDate && formatDate(maximumDate)}
        onChange={event => (parts[mode] = event.target.value || parts[mode])}
      />
      <button type="button" onClick={() => finish(true)}>
        {props.confirmLabel}
      </button>
    </>
  ));
  if (isConfirmed) {
    props.onConfirm(moment.tz(`${parts.date}T${parts.time}`, timeZone).toDate());
  } else {
    props.onCancel();
  }
}

export function BrowserDateTimePicker(props: DateTimePickerProps): null {
  const openPicker = useEffectEvent(() => pickDateTime(props));
  useEffect(() => {
    openPicker();
  }, []);
  return null;
}
