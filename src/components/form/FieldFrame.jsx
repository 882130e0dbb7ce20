import {StyleSheet, View} from 'react-native';
import {useWords} from '../../hooks/useWords';
import {Txt} from '../Txt';

export function Problem({problem}) {
  const {t} = useWords();
  return (
    <Txt type="small" tone="high" role="alert">
      {t(problem.key, problem.values)}
    </Txt>
  );
}

/** A label above a field, and its problem or hint beneath. */
export function FieldFrame({
  label,
  problem,
  hint,
  hintTone = 'muted',
  children,
  ref,
}) {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <Txt type="label">{label}</Txt>
      {children}
      {problem && <Problem problem={problem} />}
      {!problem && hint && (
        <Txt type="small" tone={hintTone}>
          {hint}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({frame: {gap: 6}});
