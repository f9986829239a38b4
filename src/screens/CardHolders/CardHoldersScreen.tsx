import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList} from '../../components/CardList';
import {HolderRow} from '../../components/holders/HolderRow';
import {NoCardData} from '../../components/NoCardData';
import {NoMatches} from '../../components/NoMatches';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {TextField} from '../../components/TextField';
import {useRankedHolders} from '../../hooks/useRankedHolders';
import type {RootScreenProps} from '../../navigation/types';
import {SPACING} from '../../theme/tokens';

export function CardHoldersScreen({navigation}: RootScreenProps<'CardHolders'>): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const {matches, totalCount, attentionCount} = useRankedHolders(searchText);

  if (totalCount === 0) {
    return (
      <Screen header={<StackHeader title={t('settings.cardHolders')} />}>
        <NoCardData icon="people-outline" cause="noHolder" />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <StackHeader
        title={t('settings.cardHolders')}
        subtitle={t('holders.attention', {attentionCount, totalCount})}
      />
      <TextField
        icon="search"
        label={t('holders.search')}
        returnKeyType="search"
        onChangeText={setSearchText}
      />
    </View>
  );
  return (
    <Screen header={header}>
      <CardList
        items={matches}
        getKey={entry => entry.holder.id}
        renderRow={entry => (
          <HolderRow
            entry={entry}
            onPress={() => navigation.navigate('CardHolder', {holderId: entry.holder.id})}
          />
        )}
        empty={<NoMatches />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: SPACING.gap},
});
