import {useState, type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {useServices} from '../../hooks/useServices';
import {capitalizeText} from '../../i18n/formatter';
import {
  convertMillisecondsToTime,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_WEEK,
} from '../../timeline/time';
import type {EpochMinute} from '../../timeline/types';

const MAX_LEAD_MINUTES = 4 * MINUTES_PER_WEEK;

interface PickerStep {
  mode: 'date' | 'time';
  value: Date;
}

interface Props {
  startTime: EpochMinute;
  earliestTime: EpochMinute;
  onChange: (startTime: EpochMinute) => void;
}

function convertTimeToDate(time: EpochMinute): Date {
  return new Date(time * MILLISECONDS_PER_MINUTE);
}

/** Shows the plan's start, and asks for a new date and then a new time. */
export function StartTimeRow({startTime, earliestTime, onChange}: Props): ReactElement {
  const {t, formatRelativeTime, timeZone, uses24HourClock} = useFormatter();
  const {DateTimePicker} = useServices();
  const currentTime = useCurrentTime();
  const [step, setStep] = useState<PickerStep | null>(null);

  function confirmStep(value: Date): void {
    if (step?.mode === 'date') {
      setStep({mode: 'time', value});
    } else {
      setStep(null);
      onChange(convertMillisecondsToTime(value.getTime()));
    }
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="calendar-outline" />}
        title={t('planner.start')}
        subtitle={
          startTime > earliestTime
            ? t('planner.restUntilStart', {time: formatRelativeTime(earliestTime, currentTime)})
            : undefined
        }
        figure={capitalizeText(formatRelativeTime(startTime, currentTime))}
        onPress={() =>
          setStep({mode: 'date', value: convertTimeToDate(Math.max(startTime, currentTime))})
        }
      />
      {step && (
        <DateTimePicker
          key={step.mode}
          mode={step.mode}
          value={step.value}
          timeZone={timeZone}
          uses24HourClock={uses24HourClock}
          minimumDate={convertTimeToDate(earliestTime)}
          maximumDate={convertTimeToDate(Math.max(earliestTime, currentTime) + MAX_LEAD_MINUTES)}
          title={step.mode === 'date' ? t('planner.startDate') : t('planner.startTime')}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmStep}
          onCancel={() => setStep(null)}
        />
      )}
    </>
  );
}
