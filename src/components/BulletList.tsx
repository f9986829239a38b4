import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, type ColorName} from '../theme/tokens';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {SectionHeader} from './SectionHeader';

interface Props {
  title: string;
  texts: string[];
  icon: IconName;
  iconColor: ColorName;
}

/** A titled card of short statements. */
export function BulletList({title, texts, icon, iconColor}: Props): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {texts.map(text => (
          <View key={text} style={styles.item}>
            <Icon name={icon} color={iconColor} />
            <AppText>{text}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', gap: SPACING.gap},
});
