import {TRANSLATIONS} from '../../src/locales/translations';
import {weddingData} from '../support/wedding';
import {at} from './app';

/** Visits every screen and kind of dialog, calling `look(name)` on each. */
export async function tour(app, settings, look) {
  const words = TRANSLATIONS[settings.language ?? 'en']();
  const back = () => app.button(words.common.back).click();
  const see = async (name, step) => {
    await step;
    await look(name);
  };

  await see('empty', app.start({settings}));
  await see(
    'events',
    app.start({...weddingData(), settings}, at('10:00', '2027-03-15')),
  );
  await see(
    'today',
    app.page
      .getByRole('button', {
        name: new RegExp(words.today.banner_other.replace(/{{.*}}/, '2')),
      })
      .click(),
  );
  await back();
  await see('event-form', app.button(words.events.new).click());
  await see('event-form-errors', app.button(words.common.save).click());
  await back();

  await see('rundown', app.openEvent());
  await see('segment-form', app.button(words.rundown.add).click());
  await back();
  await see('checklist', app.id('subtab-checklist').click());
  await see('due', app.button(words.field.due).click());
  await app.id('confirm-no').click();
  await see('task-options', app.id('task-title').first().click());
  await see('task-form', app.option(words.common.edit).click());
  await back();
  await see('add-many', app.id('add-many').click());
  await see('starter', app.id('add-starter').click());
  await back();
  await app.id('add-many').click();
  await app.id('add-paste').click();
  await see(
    'paste',
    app
      .id('paste-input')
      .fill(`- [x] Sound check\n- Call the venue\n- ${'long '.repeat(26)}`),
  );
  await see('discard', back());
  await app.id('confirm-yes').click();
  await see('money', app.id('subtab-money').click());
  await see('transaction-form', app.button(words.money.recordFee).click());
  await back();

  await app.id('subtab-rundown').click();
  await see('run-offer', app.id('run-open').click());
  await see('run-rehearsal', app.id('confirm-yes').click());
  const tickAt = async time => {
    await app.setTime(at(time));
    await app.done();
  };
  for (const time of ['18:15', '18:27', '18:50']) await tickAt(time);
  await see('run-late', app.setTime(at('18:56:30')));
  await see('run-order', app.button(words.run.order).click());
  await back();
  for (const time of ['19:10', '20:10', '20:30']) await tickAt(time);
  await look('run-end');
  await app.button(words.run.leaveMode).click();
  await back();

  await see('clients', app.id('tab-clients').click());
  await see('client', app.id('client-row').first().click());
  await see('client-form', app.button(words.clients.edit).click());
  await back();
  await back();
  await see('finance', app.id('tab-finance').click());
  await see('settings', app.id('tab-settings').click());
  await see('currency', app.id('setting-currency').click());

  await app.putValues([['events', '[{']]);
  await app.page.goto('/');
  await see('recovery', app.id('backup-restore').waitFor());
}
