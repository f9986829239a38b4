import {Fragment, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ActivityTile, IconTile} from '../../components/IconTile';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/formatter';
import {createStylesHook} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';
import {getLocalDate} from '../../timeline/localDates';
import type {PlanResult} from './restPlan';
import {listScheduleRows, type ScheduleRow} from './scheduleRows';

/** At a font scale of 1. */
const TIME_COLUMN_WIDTHS = {hours24: 46, hours12: 72};
const MAX_TIME_FONT_SCALE = 1.4;

function StepRow({row}: {row: ScheduleRow}): ReactElement {
  const {formatTime, uses24HourClock} = useFormatter();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const minWidth =
    TIME_COLUMN_WIDTHS[uses24HourClock ? 'hours24' : 'hours12'] *
    Math.min(fontScale, MAX_TIME_FONT_SCALE);
  return (
    <View accessible style={styles.row}>
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        style={[styles.time, {minWidth}]}>
        {formatTime(row.time)}
      </AppText>
      <View style={styles.rail}>
        {row.category ? <ActivityTile category={row.category} /> : <IconTile icon="flag" />}
        {row.category && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, row.category && styles.spacedText]}>
        <View style={styles.title}>
          <AppText variant="rowTitle">{row.title}</AppText>
          {!!row.badge && <Chip tone="caution" label={row.badge} />}
        </View>
        {!!row.subtitle && (
          <AppText variant="caption" color="textMuted">
            {row.subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The drives, breaks and rests up to the arrival, under a heading for each local day. */
export function ScheduleCard({result}: {result: PlanResult}): ReactElement {
  const formatter = useFormatter();
  const styles = useStyles();
  const rows = listScheduleRows(result, formatter);
  const dates = rows.map(row => getLocalDate(row.time, formatter.timeZone));
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.time}>
          {dates[index] !== dates[index - 1] && (
            <AppText role="heading" variant="captionStrong" color="accent" style={styles.date}>
              {capitalizeText(formatter.formatDate(dates[index], 'full'))}
            </AppText>
          )}
          <StepRow row={row} />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {gap: 0},
  date: {marginTop: SPACING.tiny, marginBottom: SPACING.gap},
  row: {flexDirection: 'row', gap: SPACING.gap},
  time: {flexShrink: 0, paddingTop: 7},
  rail: {alignItems: 'center'},
  connector: {flexGrow: 1, width: 2, minHeight: SPACING.margin, backgroundColor: colors.border},
  text: {flex: 1, justifyContent: 'center'},
  spacedText: {paddingBottom: SPACING.margin},
  title: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2},
}));
