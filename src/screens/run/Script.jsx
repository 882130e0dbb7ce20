import {memo, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Tag} from '../../components/Tag';
import {Txt} from '../../components/Txt';
import {useSetting} from '../../hooks/useData';
import {useColors} from '../../hooks/useLook';
import {useWords} from '../../hooks/useWords';
import {RADIUS, SPACE} from '../../theme/metrics';

// The line above the title has room for a name; a longer entry is repeated here.
const CUE_LENGTH = 20;

export const Script = memo(function Script({
  segment: {id, script, notes, person},
}) {
  const {t} = useWords();
  const size = useSetting('scriptSize');
  // Each script begins at its top: a view that was scrolled is not used again.
  const view = useRef({id, key: 0, scrolled: false}).current;
  if (view.id !== id)
    Object.assign(view, {
      id,
      key: view.key + Number(view.scrolled),
      scrolled: false,
    });
  return (
    <ScrollView
      key={view.key}
      onScroll={() => (view.scrolled = true)}
      scrollEventThrottle={100}
      tabIndex={0}
      style={[styles.card, {backgroundColor: useColors().card}]}
      contentContainerStyle={styles.content}>
      {person.length > CUE_LENGTH && (
        <Tag icon="account-outline" label={person} />
      )}
      {notes !== '' && (
        <Txt type="strong" tone="medium">
          {notes}
        </Txt>
      )}
      {script !== '' && (
        <Txt
          size={size}
          maxScale={1}
          testID="run-script"
          style={{lineHeight: size * 1.45}}>
          {script}
        </Txt>
      )}
      {script === '' && notes === '' && (
        <Txt tone="muted">{t('run.noScript')}</Txt>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  card: {flex: 1, borderRadius: RADIUS.card},
  content: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.gutter,
    gap: SPACE.sm,
  },
});
