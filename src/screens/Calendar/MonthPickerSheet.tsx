import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/formatter';
import {createStylesHook} from '../../theme/ThemeProvider';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme/tokens';
import {addMonths} from '../../timeline/localDates';
import type {DateRange, LocalDate} from '../../timeline/types';

/** The first date of each month of `range`, grouped by year, with the newest year first. */
function listMonthsByYear(range: DateRange): [year: string, months: LocalDate[]][] {
  const monthsByYear = new Map<string, LocalDate[]>();
  let month = addMonths(range.firstDate, 0);
  for (; month <= range.lastDate; month = addMonths(month, 1)) {
    const year = month.slice(0, 4);
    monthsByYear.set(year, [...(monthsByYear.get(year) ?? []), month]);
  }
  return [...monthsByYear].reverse();
}

interface Props {
  date: LocalDate;
  dataRange: DateRange;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function MonthPickerSheet({date, dataRange, onSelect, onClose}: Props): ReactElement {
  const styles = useStyles();
  const {t, formatDate, formatDateRange} = useFormatter();

  function renderMonth(month: LocalDate): ReactElement {
    const isChecked = month === addMonths(date, 0);
    return (
      <View key={month} style={styles.cell}>
        <Touchable
          role="radio"
          aria-checked={isChecked}
          aria-label={formatDate(month, 'monthYear')}
          onPress={() => onSelect(month)}
          style={[styles.month, isChecked && styles.checkedMonth]}>
          <AppText
            variant="bodyStrong"
            color={isChecked ? 'onStrong' : 'text'}
            maxFontSizeMultiplier={1.4}>
            {capitalizeText(formatDate(month, 'month'))}
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <Sheet
      title={t('calendar.chooseMonth')}
      subtitle={formatDateRange(dataRange)}
      onClose={onClose}>
      <Button
        variant="secondary"
        label={t('calendar.goToLatest')}
        onPress={() => onSelect(dataRange.lastDate)}
      />
      {listMonthsByYear(dataRange).map(([year, months]) => (
        <View key={year} style={styles.year}>
          <AppText role="heading" variant="captionStrong" color="textMuted">
            {year}
          </AppText>
          <View role="radiogroup" style={styles.months}>
            {months.map(renderMonth)}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  year: {gap: SPACING.tiny},
  months: {marginHorizontal: -SPACING.tiny, flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '25%', padding: SPACING.tiny},
  month: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.tile,
    backgroundColor: colors.neutralBackground,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedMonth: {backgroundColor: colors.button},
}));
