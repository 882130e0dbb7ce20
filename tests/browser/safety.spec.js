import AxeBuilder from '@axe-core/playwright';
import {anEvent} from '../support/records';
import {driver, expect, test} from './app';
import {tour} from './tour';

test('a second tab waits until the first is closed', async ({app, page}) => {
  await app.start({events: [anEvent()]});
  const second = driver(await page.context().newPage());
  await second.page.goto('/');
  await expect(second.text('Open in another tab')).toBeVisible();
  await app.openEvent();
  await app.button('Start').click();
  await expect
    .poll(async () => (await app.stored()).events[0].status)
    .toBe('ongoing');
  await page.close();
  await expect(second.id('event-card')).toContainText('Ongoing');
});

test('500.00 in USD is still $500.00 after the setting changes', async ({
  app,
}) => {
  await app.start({events: [anEvent({feeMinor: 50000})]});
  await app.id('tab-settings').click();
  await app.id('setting-currency').click();
  await app.field('Search').fill('vnd');
  await app.option('VND').click();
  await app.id('tab-events').click();
  await app.openEvent('money');
  await app.button('Record fee as income').click();
  await app.button('Save').click();
  await expect(app.id('transaction-row')).toContainText('+$500.00');
  await app.button('New transaction').click();
  await app.fill({'Amount (VND)': '5.000.000'});
  await app.button('Save').click();
  await expect(app.id('net')).toHaveText(['₫5,000,000', '$500.00']);
});

for (const theme of ['light', 'dark']) {
  test(`axe finds nothing serious on any ${theme} screen`, async ({
    app,
    page,
  }) => {
    test.slow();
    const found = [];
    await tour(app, {theme}, async screen => {
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .options({resultTypes: ['violations']})
        .analyze();
      for (const {id, impact, nodes} of violations) {
        if (['serious', 'critical'].includes(impact))
          found.push(`${screen}: ${id} ${nodes[0].html.slice(0, 120)}`);
      }
    });
    expect(found).toEqual([]);
  });
}
