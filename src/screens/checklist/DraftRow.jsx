import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardRow} from '../../components/Card';
import {CheckBox} from '../../components/CheckBox';
import {choose} from '../../components/dialogs/choose';
import {dueText} from '../../components/dueText';
import {Problem} from '../../components/form/FieldFrame';
import {Input} from '../../components/form/Input';
import {layout} from '../../components/layout';
import {priorityOptions} from '../../components/options';
import {PriorityTag, Tag} from '../../components/Tag';
import {Touch} from '../../components/Touch';
import {Txt} from '../../components/Txt';
import {LIMITS} from '../../data/limits';
import {datedFor} from '../../domain/dueDates';
import {previewOf} from '../../domain/text';
import {useWords} from '../../hooks/useWords';
import {SPACE} from '../../theme/metrics';

export const DraftRow = memo(function DraftRow({
  draft,
  included,
  duplicate,
  pastLimit,
  problem,
  event,
  today,
  onEdit,
  first,
  last,
}) {
  const words = useWords();
  const {t} = words;
  const due = dueText(
    words,
    datedFor({...draft, createdAt: Date.now()}, event.date),
    event,
    today,
  );
  const name = previewOf(draft.title);
  const priority = t('task.priorityIs', {
    priority: t(`priority.${draft.priority}`),
  });

  async function choosePriority() {
    const picked = await choose({
      title: name,
      value: draft.priority,
      options: priorityOptions(t),
    });
    if (picked) onEdit(draft.key, {priority: picked});
  }

  return (
    <CardRow testID="preview-row" first={first} last={last} style={styles.row}>
      <CheckBox
        square
        label={name}
        checked={included}
        onChange={wanted => onEdit(draft.key, {wanted})}
      />
      <View style={styles.rest}>
        <View style={styles.text}>
          {problem || draft.retitled ? (
            <Input
              label={t('field.title')}
              initial={draft.title}
              invalid={Boolean(problem)}
              multiline
              rows={4}
              onChangeText={title => onEdit(draft.key, {title, retitled: true})}
              style={styles.title}
            />
          ) : (
            <Txt tone={included ? 'text' : 'muted'}>{draft.title}</Txt>
          )}
          {problem && <Problem problem={problem} />}
          {due && (
            <Txt type="small" tone={due.tone}>
              {due.text}
            </Txt>
          )}
          {(draft.done || duplicate || pastLimit) && (
            <View style={layout.wrap}>
              {draft.done && (
                <Tag tone="done" icon="check" label={t('task.done')} />
              )}
              {duplicate && (
                <Tag tone="medium" label={t('addMany.duplicate')} />
              )}
              {pastLimit && (
                <Tag
                  tone="high"
                  label={t('addMany.pastLimit', {max: LIMITS.perEvent})}
                />
              )}
            </View>
          )}
        </View>
        <Touch aria-label={`${priority}, ${name}`} onPress={choosePriority}>
          <PriorityTag priority={draft.priority} />
        </Touch>
      </View>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingRight: SPACE.gutter},
  rest: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
  },
  text: {flexGrow: 1, flexBasis: 120, gap: 2, paddingVertical: SPACE.sm},
  title: {maxHeight: 160, textAlignVertical: 'top'},
});
