import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import type {Direction} from '../../components/SwipeArea';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText, type Formatter} from '../../i18n/formatter';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {getIsoWeekNumber, getWeekRange} from '../../timeline/localDates';
import {findAdjacentDate, type PeriodUnit} from '../../timeline/paging';
import type {DateRange, LocalDate} from '../../timeline/types';
import {MonthPickerSheet} from './MonthPickerSheet';

function getHeading(
  {t, formatDate, formatDateRange}: Formatter,
  unit: PeriodUnit,
  date: LocalDate,
): {title: string; subtitle?: string} {
  switch (unit) {
    case 'month':
      return {title: capitalizeText(formatDate(date, 'monthYear'))};
    case 'week':
      return {
        title: formatDateRange(getWeekRange(date)),
        subtitle: t('calendar.weekNumber', {number: getIsoWeekNumber(date)}),
      };
    case 'day':
      return {title: formatDate(date), subtitle: capitalizeText(formatDate(date, 'weekdayLong'))};
  }
}

interface Props {
  unit: PeriodUnit;
  date: LocalDate;
  dataRange: DateRange;
  onStep: (direction: Direction) => void;
  onJump: (date: LocalDate) => void;
}

/** Names the period between two arrows. The name opens the list of months. */
export function PeriodPager({unit, date, dataRange, onStep, onJump}: Props): ReactElement {
  const formatter = useFormatter();
  const {t} = formatter;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {title, subtitle} = getHeading(formatter, unit, date);
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t(`calendar.previous.${unit}`)}
        isDisabled={findAdjacentDate(unit, date, -1, dataRange) === null}
        onPress={() => onStep(-1)}
      />
      <Touchable
        aria-label={t('calendar.choosePeriod', {period: title})}
        onPress={() => setIsPickerOpen(true)}
        style={styles.titleButton}>
        <View style={styles.titleText}>
          <AppText variant="cardTitle" align="center" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="smallLabel"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.3}>
              {subtitle}
            </AppText>
          )}
        </View>
        <Icon name="chevron-down" size={16} color="accent" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t(`calendar.next.${unit}`)}
        isDisabled={findAdjacentDate(unit, date, 1, dataRange) === null}
        onPress={() => onStep(1)}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          date={date}
          dataRange={dataRange}
          onSelect={selectedDate => {
            setIsPickerOpen(false);
            onJump(selectedDate);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {paddingVertical: SPACING.tiny, flexDirection: 'row', alignItems: 'center'},
  titleButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
  },
  titleText: {flexShrink: 1},
});
