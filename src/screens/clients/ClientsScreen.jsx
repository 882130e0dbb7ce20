import {useNavigation} from '@react-navigation/native';
import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Buttons';
import {Card} from '../../components/Card';
import {EmptyState, IconDisc} from '../../components/EmptyState';
import {FilteredList} from '../../components/FilteredList';
import {layout} from '../../components/layout';
import {SearchField} from '../../components/SearchField';
import {TabPage} from '../../components/TabPage';
import {Txt} from '../../components/Txt';
import {eventsOfClient, searchClients} from '../../domain/clients';
import {usePicked} from '../../hooks/useData';
import {useSortedClients} from '../../hooks/useSortedClients';
import {joinFacts, useWords} from '../../hooks/useWords';
import {SPACE} from '../../theme/metrics';

const ClientRow = memo(function ClientRow({client}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const count = usePicked(
    get => eventsOfClient(get('events'), client.id).length,
  );
  return (
    <Card
      testID="client-row"
      onPress={() => navigation.navigate('Client', {clientId: client.id})}
      style={layout.row}>
      <IconDisc icon="account-outline" tone="neutral" size={40} />
      <View style={layout.fill}>
        <Txt type="heading" numberOfLines={2}>
          {client.name}
        </Txt>
        <Txt type="small" tone="muted" numberOfLines={2}>
          {joinFacts([t('count.events', {count}), client.organisation])}
        </Txt>
      </View>
    </Card>
  );
});

const renderItem = ({item}) => <ClientRow client={item} />;

export function ClientsScreen({navigation}) {
  const {t} = useWords();
  const clients = useSortedClients();
  const [query, setQuery] = useState('');
  const shown = useMemo(() => searchClients(clients, query), [clients, query]);

  return (
    <TabPage
      title={t('tab.clients')}
      inHeader={
        <SearchField inHeader label={t('clients.search')} onChange={setQuery} />
      }
      add={{label: t('clients.new'), screen: 'ClientForm'}}>
      <FilteredList
        data={shown}
        query={query}
        renderItem={renderItem}
        screenful={8}
        style={styles.list}
        ListEmptyComponent={
          clients.length > 0 ? (
            <EmptyState icon="magnify" title={t('common.noMatches')} />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('clients.none')}
              hint={t('clients.noneHint')}>
              <Button
                icon="plus"
                label={t('clients.add')}
                onPress={() => navigation.navigate('ClientForm', {})}
              />
            </EmptyState>
          )
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({list: {paddingTop: SPACE.gutter}});
