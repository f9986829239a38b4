import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import type {Concern, RankedHolder} from '../../rules/holderUrgency';
import {SPACING, type Tone} from '../../theme/tokens';
import {getDisplayName} from '../../timeline/cardHolder';
import {Avatar} from '../Avatar';
import {Chip} from '../Chip';
import {ListRow} from '../ListRow';
import {formatConcern, formatDataStatus} from './holderTexts';

const TONE_BY_CONCERN: Record<Concern, Tone> = {
  downloadOverdue: 'error',
  cardExpired: 'error',
  downloadDue: 'caution',
  cardExpiring: 'caution',
  warnings: 'error',
};

interface Props {
  entry: RankedHolder;
  isChecked?: boolean;
  onPress: () => void;
}

export function HolderRow({entry, isChecked, onPress}: Props): ReactElement {
  const formatter = useFormatter();
  const name = getDisplayName(entry.holder);
  const chips = entry.concerns.length > 0 && (
    <View style={styles.chips}>
      {entry.concerns.map(concern => (
        <Chip
          key={concern}
          tone={TONE_BY_CONCERN[concern]}
          label={formatConcern(formatter, concern, entry)}
        />
      ))}
    </View>
  );
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatDataStatus(formatter, entry, useCurrentTime())}
      footer={chips}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chips: {marginTop: SPACING.tiny, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny},
});
