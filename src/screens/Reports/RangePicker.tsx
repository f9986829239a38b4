import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {DividedList} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {useServices} from '../../hooks/useServices';
import {moveRangeEnd, RANGE_PRESETS, type RangePreset} from '../../reports/ranges';
import {createStylesHook} from '../../theme/ThemeProvider';
import {RADII, SPACING} from '../../theme/tokens';
import {getLocalDate, getLocalTime} from '../../timeline/localDates';
import {convertMillisecondsToTime, MILLISECONDS_PER_MINUTE} from '../../timeline/time';
import type {DateRange} from '../../timeline/types';

const RANGE_ENDS = ['firstDate', 'lastDate'] as const;
/** The picker gets noon, which exists on every date, also where the clock changes at midnight. */
const PICKER_HOUR = 12;

export type RangeSelection = RangePreset | DateRange;

interface Props {
  selection: RangeSelection;
  resolveRange: (selection: RangeSelection) => DateRange;
  onChange: (selection: RangeSelection) => void;
}

/** Shows the report's dates, and opens a sheet with the presets and the two ends of the range. */
export function RangePicker({selection, resolveRange, onChange}: Props): ReactElement {
  const styles = useStyles();
  const {t, timeZone, uses24HourClock, formatDate, formatDateRange} = useFormatter();
  const {DateTimePicker} = useServices();
  const [openControl, setOpenControl] = useState<'sheet' | keyof DateRange | null>(null);
  const range = resolveRange(selection);
  const dates = formatDateRange(range);

  function confirmDate(end: keyof DateRange, value: Date): void {
    const date = getLocalDate(convertMillisecondsToTime(value.getTime()), timeZone);
    onChange(moveRangeEnd(range, end, date));
    setOpenControl('sheet');
  }

  return (
    <>
      <Touchable
        aria-label={t('reports.range.choose', {dates})}
        onPress={() => setOpenControl('sheet')}
        style={styles.button}>
        <Icon name="calendar-outline" color="accent" />
        <View style={styles.text}>
          <AppText variant="rowTitle">{dates}</AppText>
          {typeof selection === 'string' && (
            <Chip label={t(`reports.range.presets.${selection}`)} />
          )}
        </View>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Touchable>
      {openControl === 'sheet' && (
        <Sheet title={t('reports.range.title')} onClose={() => setOpenControl(null)}>
          <DividedList>
            {RANGE_ENDS.map(end => (
              <ListRow
                key={end}
                leading={<IconTile icon="calendar-outline" />}
                title={t(`reports.range.${end}`)}
                figure={formatDate(range[end])}
                onPress={() => setOpenControl(end)}
              />
            ))}
            {RANGE_PRESETS.map(preset => (
              <ListRow
                key={preset}
                title={t(`reports.range.presets.${preset}`)}
                subtitle={formatDateRange(resolveRange(preset))}
                isChecked={preset === selection}
                onPress={() => {
                  setOpenControl(null);
                  onChange(preset);
                }}
              />
            ))}
          </DividedList>
        </Sheet>
      )}
      {openControl !== null && openControl !== 'sheet' && (
        <DateTimePicker
          mode="date"
          value={
            new Date(
              getLocalTime(range[openControl], timeZone, PICKER_HOUR) * MILLISECONDS_PER_MINUTE,
            )
          }
          timeZone={timeZone}
          uses24HourClock={uses24HourClock}
          title={t(`reports.range.${openControl}`)}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={value => confirmDate(openControl, value)}
          onCancel={() => setOpenControl('sheet')}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: 52,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.small,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
  },
}));
