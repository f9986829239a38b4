import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Divider} from '../../components/Divider';
import {ActivityTile} from '../../components/IconTile';
import {Touchable} from '../../components/Touchable';
import type {DayEntry} from '../../database/views/loadDay';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import {sumDurations} from '../../rules/periods';
import {createStylesHook} from '../../theme/ThemeProvider';
import {RADII, SPACING} from '../../theme/tokens';
import {getDuration} from '../../timeline/time';
import {formatRestDuration, getEntryTitle, joinDetails} from './dayDetailTexts';

function getRestNote(formatter: Formatter, entry: DayEntry): string | null {
  const {t} = formatter;
  const {rest} = entry;
  if (!rest) {
    return null;
  }
  if (entry.activity === 'unknown') {
    return t('day.entry.countedAsRest');
  }
  return rest.durationMinutes === getDuration(entry)
    ? null
    : t('day.entry.wholeRest', {duration: formatRestDuration(formatter, rest)});
}

function EntryChips({entry}: {entry: DayEntry}): ReactElement {
  const {t, formatDuration} = useFormatter();
  const excessMinutes = sumDurations(entry.excessPeriods);
  return (
    <>
      {excessMinutes > 0 && (
        <Chip
          tone="error"
          label={t('day.entry.excess', {duration: formatDuration(excessMinutes)})}
        />
      )}
      {entry.source === 'manualEntry' && <Chip label={t('day.entry.manualEntry')} />}
      {entry.isCrew && <Chip tone="neutral" label={t('day.entry.crew')} />}
      {entry.isFerry && <Chip label={t('day.entry.ferry')} />}
      {entry.isOutOfScope && <Chip tone="caution" label={t('day.entry.outOfScope')} />}
    </>
  );
}

interface Props {
  entry: DayEntry;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onSelect: (entry: DayEntry) => void;
  onShowGraph: () => void;
}

/** One row of the timeline. The first press selects it; the second scrolls to the graph. */
export const EntryRow = memo(function EntryRowContent(props: Props): ReactElement {
  const {entry, isFirst, isLast, isSelected, onSelect, onShowGraph} = props;
  const styles = useStyles();
  const formatter = useFormatter();
  const {t, formatTimeRange, formatDuration} = formatter;
  const restNote = getRestNote(formatter, entry);
  const slotText = entry.slot ? t(`day.entry.slots.${entry.slot}`) : t('day.entry.cardOut');
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      <Touchable
        testID="timeline-entry"
        aria-selected={isSelected}
        onPress={() => (isSelected ? onShowGraph() : onSelect(entry))}
        style={[styles.row, isSelected && styles.selectedRow]}>
        <ActivityTile category={entry.category} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <View style={styles.title}>
              <AppText variant="rowTitle">{getEntryTitle(formatter, entry)}</AppText>
              <EntryChips entry={entry} />
            </View>
            <AppText variant="bodyStrong">{formatDuration(getDuration(entry))}</AppText>
          </View>
          <AppText variant="caption" color="textMuted">
            {joinDetails([formatTimeRange(entry), slotText])}
          </AppText>
          {restNote !== null && (
            <AppText variant="caption" color="textMuted">
              {restNote}
            </AppText>
          )}
          {isSelected && (
            <AppText variant="captionStrong" color="accent">
              {t('day.graph.show')}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  cell: {paddingHorizontal: SPACING.margin, backgroundColor: colors.card},
  firstCell: {
    paddingTop: SPACING.tiny,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastCell: {
    paddingBottom: SPACING.tiny,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  row: {
    marginHorizontal: -SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  selectedRow: {backgroundColor: colors.accentBackground},
  text: {flex: 1, gap: 1},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small},
  title: {
    flexGrow: 1,
    flexBasis: 110,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
}));
