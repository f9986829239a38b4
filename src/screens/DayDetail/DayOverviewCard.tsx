import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {TotalsGrid} from '../../components/TotalsGrid';
import type {DayEntry, DayView} from '../../database/views/loadDay';
import {useFormatter} from '../../hooks/useFormatter';
import {SPACING} from '../../theme/tokens';
import {getDuration, MINUTES_PER_DAY} from '../../timeline/time';
import {DayGraph} from './DayGraph';
import {EntryReadout} from './EntryReadout';
import {centerViewport, MIN_VIEWPORT_MINUTES, revealPeriod, zoomViewport} from './viewport';

const ZOOM_BUTTON_FACTOR = 3;

interface Props {
  day: DayView;
  selectedEntry: DayEntry | null;
  onSelect: (entry: DayEntry | null) => void;
}

/** The day's driving time, its graph with the zoom controls, and its totals. */
export function DayOverviewCard({day, selectedEntry, onSelect}: Props): ReactElement {
  const {t, formatDuration} = useFormatter();
  const {period, totals} = day.summary;
  const [viewport, setViewport] = useState(period);
  const visibleMinutes = Math.round(getDuration(viewport));

  useEffect(() => {
    if (selectedEntry) {
      setViewport(current => revealPeriod(current, selectedEntry, period));
    }
  }, [selectedEntry, period]);

  function applyZoom(factor: number): void {
    const zoomedViewport = zoomViewport(viewport, factor, 0.5, period);
    setViewport(centerViewport(zoomedViewport, selectedEntry ?? viewport, period));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.title}>
          <AppText variant="smallLabel" color="textMuted">
            {t('totals.driving')}
          </AppText>
          <AppText variant="headline">{formatDuration(totals.minutes.driving)}</AppText>
        </View>
        <IconButton
          icon="remove-circle-outline"
          color="accent"
          label={t('common.zoomOut')}
          isDisabled={getDuration(viewport) >= getDuration(period)}
          onPress={() => applyZoom(1 / ZOOM_BUTTON_FACTOR)}
        />
        <IconButton
          icon="add-circle-outline"
          color="accent"
          label={t('common.zoomIn')}
          isDisabled={visibleMinutes <= MIN_VIEWPORT_MINUTES}
          onPress={() => applyZoom(ZOOM_BUTTON_FACTOR)}
        />
      </View>
      <DayGraph
        day={day}
        viewport={viewport}
        onViewportChange={setViewport}
        selectedEntry={selectedEntry}
        onSelect={onSelect}
      />
      <EntryReadout entries={day.entries} selectedEntry={selectedEntry} onSelect={onSelect} />
      <View style={styles.totals}>
        <TotalsGrid totals={totals} />
      </View>
      {getDuration(period) !== MINUTES_PER_DAY && (
        <AppText variant="caption" color="textMuted">
          {t('day.clockChange', {duration: formatDuration(getDuration(period))})}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: SPACING.gap, gap: SPACING.tiny},
  header: {marginRight: -SPACING.small, flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
  totals: {marginTop: SPACING.gap},
});
