import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import type {DayEntry} from '../../database/views/loadDay';
import {useFormatter} from '../../hooks/useFormatter';
import {createStylesHook} from '../../theme/ThemeProvider';
import {RADII, SPACING} from '../../theme/tokens';
import {getDuration} from '../../timeline/time';
import {getEntryTitle} from './dayDetailTexts';

interface Props {
  entries: DayEntry[];
  selectedEntry: DayEntry | null;
  onSelect: (entry: DayEntry) => void;
}

/** Names the selected segment, between controls that select its neighbours. */
export function EntryReadout({entries, selectedEntry, onSelect}: Props): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const {t, formatTimeRange, formatDuration} = formatter;
  const index = selectedEntry ? entries.indexOf(selectedEntry) : -1;
  const previousIndex = (selectedEntry ? index : entries.length) - 1;
  return (
    <View style={styles.readout}>
      <IconButton
        icon="chevron-back"
        color="accent"
        label={t('day.graph.previous')}
        isDisabled={previousIndex < 0}
        onPress={() => onSelect(entries[previousIndex])}
      />
      <View accessible aria-live="polite" testID="graph-readout" style={styles.text}>
        {selectedEntry ? (
          <>
            <View style={styles.title}>
              <ActivityIcon category={selectedEntry.category} size={16} />
              <AppText variant="captionStrong" align="center">
                {getEntryTitle(formatter, selectedEntry)}
              </AppText>
            </View>
            <View style={styles.figures}>
              <AppText variant="caption">{formatTimeRange(selectedEntry)}</AppText>
              <AppText variant="captionStrong">
                {formatDuration(getDuration(selectedEntry))}
              </AppText>
            </View>
          </>
        ) : (
          <AppText variant="caption" color="textMuted" align="center">
            {t('day.graph.hint')}
          </AppText>
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        color="accent"
        label={t('day.graph.next')}
        isDisabled={index === entries.length - 1}
        onPress={() => onSelect(entries[index + 1])}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  readout: {
    minHeight: 50,
    borderRadius: RADII.button,
    backgroundColor: colors.background,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: {flex: 1, paddingVertical: SPACING.tiny},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.small,
  },
  title: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny},
}));
