import {memo, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Tag} from '../../components/Tag';
import {Txt} from '../../components/Txt';
import {useSetting} from '../../hooks/useData';
import {usePaints} from '../../hooks/useLook';
import {useWords} from '../../hooks/useWords';
import {RADIUS, SPACE} from '../../theme/metrics';
import {useShow} from './showContext';

// The line above the title has room for a name; a longer entry is repeated here.
const CUE_LENGTH = 20;

function Words() {
  const {t} = useWords();
  const size = useSetting('scriptSize');
  const {script, notes, person} = useShow().row.segment;
  return (
    <>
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
    </>
  );
}

const Sheet = memo(({view}) => (
  <ScrollView
    onScroll={() => (view.scrolled = true)}
    scrollEventThrottle={100}
    tabIndex={0}
    style={[styles.card, usePaints().ground.card]}
    contentContainerStyle={styles.content}>
    <Words />
  </ScrollView>
));

/** Each script begins at its top: a sheet that was scrolled is not used again. */
export function Script() {
  const {id} = useShow().row.segment;
  const view = useRef({id, key: 0, scrolled: false}).current;
  if (view.id !== id)
    Object.assign(view, {
      id,
      key: view.key + Number(view.scrolled),
      scrolled: false,
    });
  return <Sheet key={view.key} view={view} />;
}

const styles = StyleSheet.create({
  card: {flex: 1, borderRadius: RADIUS.card},
  content: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.gutter,
    gap: SPACE.sm,
  },
});
