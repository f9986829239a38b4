import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface Props {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the right edge. */
  actions?: ReactNode;
}

export function StackHeader({title, subtitle, actions}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    marginHorizontal: -SPACING.gap,
    paddingVertical: SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: {flex: 1, paddingRight: SPACING.tiny},
});
