import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useGetWarningContextQuery} from '../../redux/dashboardApi';
import type {RuleWarning} from '../../rules/warningTypes';
import {createStylesHook} from '../../theme/ThemeProvider';
import {RADII, SPACING} from '../../theme/tokens';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {DetailRow} from '../DetailRow';
import {DividedList} from '../ListGroup';
import {Sheet} from '../Sheet';
import {LimitBar} from './LimitBar';
import {WarningChart} from './WarningChart';
import {
  explainWarning,
  formatWarningTime,
  formatWarningTitle,
  listWarningNotes,
} from './warningTexts';

interface Props {
  holderId: string;
  warning: RuleWarning;
  onClose: () => void;
  /** Adds a button that opens the warning's day. */
  onOpenDay?: () => void;
}

export function WarningSheet({holderId, warning, onClose, onOpenDay}: Props): ReactElement {
  const formatter = useFormatter();
  const {t} = formatter;
  const styles = useStyles();
  const query = useGetWarningContextQuery({holderId, period: warning.period});
  const context = query.currentData;
  return (
    <Sheet
      title={formatWarningTitle(warning, formatter)}
      subtitle={t('warnings.possibleInfringement')}
      onClose={onClose}>
      <AppText>{explainWarning(warning, formatter).join(' ')}</AppText>
      <View style={styles.charts}>
        <LimitBar warning={warning} />
        {context && <WarningChart summary={context.summary} excessPeriod={warning.excessPeriod} />}
      </View>
      {query.isError && (
        <Banner tone="error" message={t('warnings.notes.loadFailed')} onPress={query.refetch} />
      )}
      {context && context.unclosedSessionTime !== null && (
        <Banner
          tone="caution"
          message={t('warnings.notes.unclosedSession', {
            time: formatWarningTime(context.unclosedSessionTime, formatter),
          })}
        />
      )}
      {listWarningNotes(warning, formatter).map(note => (
        <Banner key={note} tone="neutral" message={note} />
      ))}
      <DividedList>
        <DetailRow
          label={t('warnings.seriousness')}
          value={t(`seriousness.${warning.seriousness}`)}
        />
        <DetailRow
          label={t('warnings.legalBasis')}
          value={t('warnings.article', {article: warning.article})}
        />
      </DividedList>
      {onOpenDay && <Button label={t('warnings.openDay')} onPress={onOpenDay} />}
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  charts: {
    padding: SPACING.margin,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
    gap: SPACING.margin,
  },
}));
