import {useNavigation} from '@react-navigation/native';
import {memo, useDeferredValue, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Buttons';
import {Card} from '../../components/Card';
import {EmptyState, IconDisc} from '../../components/EmptyState';
import {layout} from '../../components/layout';
import {SearchField} from '../../components/SearchField';
import {TabPage, useTabListEnd} from '../../components/TabPage';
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
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const shown = useMemo(() => searchClients(clients, query), [clients, query]);
  const add = {
    label: t('clients.new'),
    onPress: () => navigation.navigate('ClientForm', {}),
  };

  return (
    <TabPage
      title={t('tab.clients')}
      inHeader={
        <SearchField inHeader label={t('clients.search')} onChange={setTyped} />
      }
      add={add}>
      <FlatList
        data={shown}
        renderItem={renderItem}
        initialNumToRender={8}
        maxToRenderPerBatch={5}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, useTabListEnd()]}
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
                onPress={add.onPress}
              />
            </EmptyState>
          )
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({list: {paddingTop: SPACE.gutter}});
