import {useCallback, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Banner} from '../../components/Banner';
import type {HolderWithData} from '../../components/HolderGate';
import {QueryView} from '../../components/QueryView';
import {useScreenContentStyle} from '../../components/Screen';
import {SegmentedControl, type Option} from '../../components/SegmentedControl';
import {SwipeArea, type Direction} from '../../components/SwipeArea';
import {NoticeList} from '../../components/warnings/NoticeList';
import {WarningList} from '../../components/warnings/WarningList';
import type {DayEntry, DayView} from '../../database/views/loadDay';
import {useFormatter} from '../../hooks/useFormatter';
import {SPACING} from '../../theme/tokens';
import {DayOverviewCard} from './DayOverviewCard';
import {DayEvents, DayRecords} from './DayRecords';
import {EmptyDay} from './EmptyDay';
import {EntryRow} from './EntryRow';

const SKELETON_HEIGHTS = [390, 240];

type Section = 'timeline' | 'records' | 'events';

interface CommonProps {
  holder: HolderWithData;
  /** Scrolls with the content, above the graph. */
  header?: ReactNode;
  onSwipe: (direction: Direction) => void;
}

interface DayListProps extends CommonProps {
  day: DayView;
  preferredSection: Section;
  onSectionChange: (section: Section) => void;
}

function DataEndNote({dataEnd}: {dataEnd: NonNullable<DayView['dataEnd']>}): ReactElement {
  const {t, formatTime} = useFormatter();
  const {time, runningActivity} = dataEnd;
  return (
    <View style={styles.dataEnd}>
      <Banner
        tone="neutral"
        icon="download-outline"
        title={t('day.dataEnd', {time: formatTime(time)})}
        message={
          runningActivity
            ? t('day.runningActivity', {activity: t(`activities.${runningActivity}`)})
            : undefined
        }
      />
    </View>
  );
}

function useSectionOptions({summary, vehicleUses, places, events}: DayView): Option<Section>[] {
  const {t} = useFormatter();
  const options: Option<Section>[] = [];
  if (summary.hasData) {
    options.push({value: 'timeline', label: t('day.sections.timeline')});
  }
  if (summary.hasData || vehicleUses.length + places.length > 0) {
    options.push({value: 'records', label: t('day.sections.records')});
  }
  if (events.length > 0) {
    options.push({value: 'events', label: t('day.sections.events')});
  }
  return options;
}

function DayList(props: DayListProps): ReactElement {
  const {day, holder, header, onSwipe, preferredSection, onSectionChange} = props;
  const listRef = useRef<FlatList<DayEntry>>(null);
  const isMotionReduced = useReducedMotion();
  const [selectedEntry, setSelectedEntry] = useState<DayEntry | null>(null);
  // A refetch replaces the entry objects, so the selection is matched by its start.
  const selection = day.entries.find(entry => entry.startTime === selectedEntry?.startTime) ?? null;
  const options = useSectionOptions(day);
  const section = (options.find(({value}) => value === preferredSection) ?? options.at(0))?.value;
  const scrollToGraph = useCallback(
    () => listRef.current?.scrollToOffset({offset: 0, animated: !isMotionReduced}),
    [isMotionReduced],
  );

  return (
    <FlatList
      ref={listRef}
      contentContainerStyle={useScreenContentStyle()}
      data={section === 'timeline' ? day.entries : []}
      keyExtractor={entry => String(entry.startTime)}
      initialNumToRender={12}
      windowSize={7}
      renderItem={({item, index}) => (
        <EntryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === day.entries.length - 1}
          isSelected={item === selection}
          onSelect={setSelectedEntry}
          onShowGraph={scrollToGraph}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SwipeArea onSwipe={onSwipe}>
            {header}
            {day.summary.hasData ? (
              <DayOverviewCard day={day} selectedEntry={selection} onSelect={setSelectedEntry} />
            ) : (
              <EmptyDay dayPeriod={day.summary.period} dataPeriod={holder.dataPeriod} />
            )}
          </SwipeArea>
          <WarningList holderId={holder.id} warnings={day.warnings} />
          <NoticeList notices={day.notices} />
          {section && options.length > 1 && (
            <SegmentedControl options={options} value={section} onChange={onSectionChange} />
          )}
          {section === 'records' && <DayRecords day={day} />}
          {section === 'events' && <DayEvents day={day} />}
        </View>
      }
      ListFooterComponent={
        section === 'timeline' && day.dataEnd ? <DataEndNote dataEnd={day.dataEnd} /> : null
      }
    />
  );
}

interface Props extends CommonProps {
  query: {currentData?: DayView; isError: boolean; refetch: () => unknown};
}

/** Everything about one day. Another day resets the zoom and the selection, but not the section. */
export function DayContent({query, ...commonProps}: Props): ReactElement {
  const [section, setSection] = useState<Section>('timeline');
  return (
    <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {day => (
        <DayList
          key={day.summary.period.startTime}
          {...commonProps}
          day={day}
          preferredSection={section}
          onSectionChange={setSection}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: SPACING.gap, gap: SPACING.gap},
  dataEnd: {marginTop: SPACING.gap},
});
