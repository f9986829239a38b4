import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useFormatter} from '../../hooks/useFormatter';
import type {RuleWarning} from '../../rules/warningTypes';
import {getLocalDate} from '../../timeline/localDates';
import type {LocalDate} from '../../timeline/types';
import {Banner} from '../Banner';
import {WarningSheet} from './WarningSheet';
import {formatWarningSummary, formatWarningTitle} from './warningTexts';

interface Props {
  holderId: string;
  warnings: RuleWarning[];
  /** Names each warning's day, and lets the sheet open it. */
  showsDate?: boolean;
}

/** One banner per warning, each opening its explanation. The parent sets the gap between them. */
export function WarningList({holderId, warnings, showsDate = false}: Props): ReactElement {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedWarning = warnings.find(warning => warning.id === selectedId);

  function getDate(warning: RuleWarning): LocalDate {
    return getLocalDate(warning.occurrenceTime, formatter.timeZone);
  }

  function formatMessage(warning: RuleWarning): string {
    const summary = formatWarningSummary(warning, formatter);
    return showsDate
      ? `${formatter.formatDate(getDate(warning), 'weekdayDayMonth')} · ${summary}`
      : summary;
  }

  function openDay(warning: RuleWarning): void {
    setSelectedId(null);
    navigation.navigate('DayDetail', {date: getDate(warning)});
  }

  return (
    <>
      {warnings.map(warning => (
        <Banner
          key={warning.id}
          tone="error"
          title={formatWarningTitle(warning, formatter)}
          message={formatMessage(warning)}
          onPress={() => setSelectedId(warning.id)}
        />
      ))}
      {selectedWarning && (
        <WarningSheet
          holderId={holderId}
          warning={selectedWarning}
          onClose={() => setSelectedId(null)}
          onOpenDay={showsDate ? () => openDay(selectedWarning) : undefined}
        />
      )}
    </>
  );
}
