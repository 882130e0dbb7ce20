import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {searchBy} from '../../domain/search';
import {useWords} from '../../hooks/useWords';
import {openDialog} from '../../services/dialogs';
import {SPACE} from '../../theme/metrics';
import {IconButton} from '../Buttons';
import {Glyph} from '../Glyph';
import {layout} from '../layout';
import {SearchField} from '../SearchField';
import {Touch} from '../Touch';
import {Txt} from '../Txt';

const SEARCH_FROM = 13;
const search = searchBy(option => `${option.label} ${option.detail ?? ''}`);

function Option({
  option: {label, detail, icon, tone, testID},
  chosen,
  onPress,
}) {
  return (
    <Touch
      aria-current={chosen}
      testID={testID}
      onPress={onPress}
      style={[layout.row, styles.option]}>
      {icon && <Glyph name={icon} tone={tone} />}
      <View style={layout.fill}>
        <Txt tone={tone}>{label}</Txt>
        {Boolean(detail) && (
          <Txt type="small" tone="muted">
            {detail}
          </Txt>
        )}
      </View>
      {chosen && (
        <View role="img" aria-label="✓">
          <Glyph name="check" tone="done" />
        </View>
      )}
    </Touch>
  );
}

function Choices({title, options, pinned = [], value, close}) {
  const {t} = useWords();
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const found = search(options, query);
  return (
    <>
      <View style={layout.row}>
        <Txt
          type="heading"
          role="heading"
          numberOfLines={3}
          maxScale={1.5}
          style={layout.fill}>
          {title}
        </Txt>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => close()}
        />
      </View>
      {searchable && (
        <SearchField label={t('common.search')} onChange={setQuery} />
      )}
      <FlatList
        data={[...pinned, ...found]}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => (
          <Option
            option={item}
            chosen={item.value === value}
            onPress={() => close(item.value)}
          />
        )}
        ListFooterComponent={
          found.length === 0 &&
          query !== '' && <Txt tone="muted">{t('common.noMatches')}</Txt>
        }
        initialNumToRender={SEARCH_FROM}
        keyboardShouldPersistTaps="handled"
        style={searchable && styles.steady}
      />
    </>
  );
}

/**
 * Resolves with the value of one of `{value, label, detail, icon, tone}` options,
 * or undefined. A long list can be searched; `pinned` options always show.
 */
export const choose = choices => openDialog(Choices, choices);

const styles = StyleSheet.create({
  option: {gap: SPACE.gutter, paddingHorizontal: SPACE.xs, paddingVertical: 6},
  steady: {height: 420},
});
