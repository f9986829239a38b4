import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import licenses from '../../assets/licenses.json';
import {AppText} from '../../components/AppText';
import {CardList} from '../../components/CardList';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {StackHeader} from '../../components/StackHeader';

type License = (typeof licenses)[number];

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation();
  const [selected, setSelected] = useState<License | null>(null);
  return (
    <Screen header={<StackHeader title={t('about.licenses')} />}>
      <CardList
        items={licenses}
        getKey={entry => entry.name}
        renderRow={entry => (
          <ListRow
            title={entry.name}
            subtitle={entry.license}
            onPress={entry.text ? () => setSelected(entry) : undefined}
          />
        )}
      />
      {selected && (
        <Sheet title={selected.name} subtitle={selected.license} onClose={() => setSelected(null)}>
          <AppText variant="caption">{selected.text}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}
