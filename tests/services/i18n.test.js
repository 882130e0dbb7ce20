import {LANGUAGES} from '../../src/data/languages';
import {i18n, loadLanguage, remembering} from '../../src/services/i18n';

jest.mock('../../src/services/device/locale', () => ({}));

function words(code) {
  const plain = i18n.getFixedT(loadLanguage(code));
  return {plain, t: remembering(plain, code)};
}

test.each(Object.keys(LANGUAGES))(
  'remembered texts in %s are those of i18next',
  code => {
    const {plain, t} = words(code);
    for (const asked of [
      ['run.done'],
      ['run.ownLeft', {time: '3:05', minutes: 20}],
      ['run.ownLeft', {time: '3:04', minutes: 20}],
      ['error.full.tasks', {max: 20000}],
      ['count.tasks', {count: 1}],
      ['count.tasks', {count: 1200}],
    ]) {
      expect(t(...asked)).toBe(plain(...asked));
      expect(t(...asked)).not.toContain('{{');
    }
  },
);

test.each(['{{time}}', '$t(run.done)', "$& <b>'"])(
  "the host's %s stays text",
  title => {
    expect(
      words('en').t('run.short', {title, time: '21:00', span: '8 min'}),
    ).toBe(`${title} 21:00: 8 min short`);
  },
);

test('texts stay right when more are asked for than are kept', () => {
  const {t} = words('en');
  for (let minutes = 0; minutes < 1200; minutes++)
    expect(t('duration.minutes', {minutes})).toBe(`${minutes} min`);
});
