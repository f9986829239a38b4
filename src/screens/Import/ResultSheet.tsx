import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import {SPACING, TONES} from '../../theme/tokens';
import type {FileResult, ImportError} from '../../transfer/types';
import {CardSummary} from './CardSummary';
import {describeImportError, type Notice} from './importTexts';
import {STATUS_STYLES} from './statusStyles';
import {useHolderName} from './useHolderName';

/** Errors after which the same file can succeed. */
const RETRYABLE_CODES: ImportError['code'][] = ['readFailure', 'storageFull', 'databaseFailure'];

function describeResult(formatter: Formatter, result: FileResult): Notice {
  const {t, formatDateTime} = formatter;
  switch (result.status) {
    case 'rejected':
      return describeImportError(formatter, result.error);
    case 'duplicate':
      return {
        title: t('import.statuses.duplicate'),
        message: t('import.duplicate', {time: formatDateTime(result.importTime)}),
      };
    default:
      return {title: t(`import.summary.${result.status}`), message: ''};
  }
}

interface Props {
  result: FileResult;
  onOpenDashboard: () => void;
  onChooseFiles: () => void;
  onClose: () => void;
}

export function ResultSheet({
  result,
  onOpenDashboard,
  onChooseFiles,
  onClose,
}: Props): ReactElement {
  const formatter = useFormatter();
  const {t} = formatter;
  const subtitle = useHolderName(result) || result.fileName;
  const {title, message} = describeResult(formatter, result);
  const {icon, tone} = STATUS_STYLES[result.status];
  const isRejected = result.status === 'rejected';
  const isRetryable = isRejected && RETRYABLE_CODES.includes(result.error.code);
  return (
    <Sheet onClose={onClose}>
      <View style={styles.heading}>
        <Icon name={icon} size={64} color={TONES[tone].foreground} />
        <AppText role="heading" accessibilityLiveRegion="polite" variant="headline" align="center">
          {title}
        </AppText>
        {!!subtitle && (
          <AppText color="textMuted" align="center" style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
        <View style={styles.closeButton}>
          <IconButton icon="close" label={t('common.close')} color="textMuted" onPress={onClose} />
        </View>
      </View>
      {!!message && (
        <AppText align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {'summary' in result && <CardSummary summary={result.summary} />}
      {!isRejected && <Button label={t('common.openDashboard')} onPress={onOpenDashboard} />}
      {!('summary' in result) && (
        <Button
          variant={isRejected ? 'primary' : 'secondary'}
          label={isRetryable ? t('import.chooseAgain') : t('import.chooseAnother')}
          onPress={onChooseFiles}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center'},
  subtitle: {alignSelf: 'stretch'},
  closeButton: {position: 'absolute', top: 0, right: -SPACING.small},
  message: {paddingHorizontal: SPACING.small, paddingBottom: SPACING.small},
});
