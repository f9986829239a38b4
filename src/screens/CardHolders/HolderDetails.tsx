import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {DetailRow} from '../../components/DetailRow';
import {formatExpiryDate} from '../../components/holders/holderTexts';
import {ListGroup} from '../../components/ListGroup';
import {useFormatter} from '../../hooks/useFormatter';
import {SPACING} from '../../theme/tokens';
import {getCardName, getDisplayName, maskCardNumber} from '../../timeline/cardHolder';
import {getPeriodRange} from '../../timeline/localDates';
import type {CardHolder} from '../../timeline/types';

export function HolderDetails({holder}: {holder: CardHolder}): ReactElement {
  const formatter = useFormatter();
  const {t, formatCountry, formatDateRange, formatGeneration, timeZone} = formatter;
  return (
    <ListGroup>
      <View style={styles.identity}>
        <Avatar name={getDisplayName(holder)} size={56} />
        <View style={styles.names}>
          <AppText variant="headline">{getDisplayName(holder)}</AppText>
          {holder.label !== null && <AppText color="textMuted">{getCardName(holder)}</AppText>}
        </View>
      </View>
      <DetailRow label={t('card.number')} value={maskCardNumber(holder.cardNumber)} />
      <DetailRow label={t('card.generation')} value={formatGeneration(holder)} />
      <DetailRow label={t('holders.issuingCountry')} value={formatCountry(holder.issuingNation)} />
      <DetailRow label={t('holders.validUntil')} value={formatExpiryDate(formatter, holder)} />
      {holder.dataPeriod && (
        <DetailRow
          label={t('holders.history')}
          value={formatDateRange(getPeriodRange(holder.dataPeriod, timeZone))}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  identity: {
    paddingVertical: SPACING.margin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  names: {flex: 1},
});
