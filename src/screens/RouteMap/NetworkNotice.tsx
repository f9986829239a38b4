import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {SPACING} from '../../theme/tokens';
import type {NetworkNoticeKind} from './useMapChoice';

const ICON_BY_KIND: Record<NetworkNoticeKind, IconName> = {
  tileMap: 'cloud-outline',
  builtInMap: 'lock-closed-outline',
  noMap: 'lock-closed-outline',
  offline: 'cloud-offline-outline',
};

export function NetworkNotice({kind}: {kind: NetworkNoticeKind}): ReactElement {
  const {t} = useTranslation();
  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon name={ICON_BY_KIND[kind]} size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
        {t(`map.notice.${kind}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
});
