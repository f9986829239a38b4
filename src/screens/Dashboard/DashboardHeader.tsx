import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {HolderSwitcherSheet} from '../../components/holders/HolderSwitcherSheet';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {SPACING} from '../../theme/tokens';
import {getDisplayName} from '../../timeline/cardHolder';
import type {CardHolder} from '../../timeline/types';

/** Names the card holder and the data end, and opens the switcher. */
export function DashboardHeader({holder}: {holder: CardHolder}): ReactElement {
  const {t, formatRelativeTime} = useFormatter();
  const currentTime = useCurrentTime();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const name = getDisplayName(holder);
  const dataEndText = holder.dataPeriod
    ? t('dashboard.dataEnd', {time: formatRelativeTime(holder.dataPeriod.endTime, currentTime)})
    : undefined;
  return (
    <>
      <Touchable
        aria-label={t('common.switchHolder', {name})}
        accessibilityHint={dataEndText}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.header}>
        <Avatar name={name} />
        <View style={styles.text}>
          <View style={styles.name}>
            <AppText variant="cardTitle" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {name}
            </AppText>
            <Icon name="chevron-down" size={18} />
          </View>
          {!!dataEndText && (
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
              {dataEndText}
            </AppText>
          )}
        </View>
      </Touchable>
      {isSwitcherOpen && <HolderSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    paddingVertical: SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  text: {flex: 1},
  name: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
});
