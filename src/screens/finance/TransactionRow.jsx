import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardRow} from '../../components/Card';
import {layout} from '../../components/layout';
import {Touch} from '../../components/Touch';
import {Txt} from '../../components/Txt';
import {previewOf} from '../../domain/text';
import {useRecord} from '../../hooks/useData';
import {joinFacts, useWords} from '../../hooks/useWords';
import {SPACE} from '../../theme/metrics';

export const TransactionRow = memo(function TransactionRow({
  entry,
  namesEvent,
  first,
  last,
}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const event = useRecord('events', entry.eventId);
  const income = entry.kind === 'income';
  return (
    <CardRow first={first} last={last}>
      <Touch
        testID="transaction-row"
        onPress={() =>
          navigation.navigate('TransactionForm', {transactionId: entry.id})
        }
        style={styles.row}>
        <View style={[layout.wrap, layout.spread]}>
          <Txt type="strong" numberOfLines={2} style={layout.shrink}>
            {entry.category || t(`kind.${entry.kind}`)}
          </Txt>
          <Txt type="strong" tone={income ? 'done' : 'high'}>
            {`${income ? '+' : '-'}${format.money(
              entry.amountMinor,
              entry.currency,
            )}`}
          </Txt>
        </View>
        <Txt type="small" tone="muted" numberOfLines={2}>
          {joinFacts([
            format.day(entry.date),
            namesEvent && event?.title,
            previewOf(entry.note),
          ])}
        </Txt>
      </Touch>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: SPACE.md, paddingVertical: SPACE.gutter},
});
