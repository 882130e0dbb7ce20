import {anEvent, programme} from '../support/records';
import {weddingData} from '../support/wedding';
import {at, expect, test} from './app';

const rundown = async app => {
  await app.start({events: [anEvent()], segments: programme([10, 20, 30])});
  await app.openEvent();
};

/** A finger on the first handle: `touch(type, down)` is that far below it. */
async function onHandle({page, ...app}) {
  const box = await app.button('Options for Part 1').boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, down) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        down === undefined ? [] : [{x: box.x + 20, y: box.y + 20 + down}],
    });
  return {box, touch};
}

test('a drag by touch survives a reload', async ({app, page}) => {
  await rundown(app);
  const {box, touch} = await onHandle(app);
  await touch('touchStart', 0);
  await page.waitForTimeout(400);
  for (let down = 8; down <= box.height * 2 + 16; down += 8) {
    await touch('touchMove', down);
    await page.waitForTimeout(30);
  }
  await touch('touchEnd');
  const moved = [/18:00Part 2/, /18:20Part 3/, /18:50Part 1/];
  await expect(app.id('segment-row')).toHaveText(moved);
  await app.restart();
  await app.openEvent();
  await expect(app.id('segment-row')).toHaveText(moved);
});

test('a press on the handle, quick or slow, opens its options and lifts no row', async ({
  app,
  page,
}) => {
  await rundown(app);
  const {box, touch} = await onHandle(app);
  for (const restMs of [0, 20, 80, 250]) {
    await touch('touchStart', 0);
    await page.waitForTimeout(restMs);
    await touch('touchEnd');
    await expect(app.option('Move down')).toBeVisible();
    await app.option('Close').click();
    await expect(app.dialog).toHaveCount(0);
    await expect
      .poll(() => app.button('Options for Part 1').boundingBox())
      .toEqual(box);
  }
});

test('Move down reorders without a drag', async ({app}) => {
  await rundown(app);
  await app.button('Options for Part 1').tap();
  await app.option('Move down').click();
  await expect(app.id('segment-row')).toHaveText([
    /Part 2/,
    /Part 1/,
    /Part 3/,
  ]);
});

test('a form keeps a bad value, asks before leaving, and saves once', async ({
  app,
}) => {
  await rundown(app);
  await app.button('Add segment').click();
  await app.fill({Title: 'Toasts', 'Duration (minutes)': '601'});
  await app.button('Save').click();
  await expect(app.text('Enter a whole number from 1 to 600.')).toBeVisible();
  await app.button('Back').click();
  await app.option('Keep editing').click();
  await expect(app.field('Duration (minutes)')).toHaveValue('601');
  await app.fill({'Duration (minutes)': '５'});
  await app.button('Save').evaluate(button => [button.click(), button.click()]);
  await expect(app.id('segment-row')).toHaveCount(4);
  expect((await app.stored()).segments).toHaveLength(4);
});

test('the keyboard covers neither the field nor Save', async ({app, page}) => {
  await rundown(app);
  await app.button('Add segment').click();
  await app.field('Notes').focus();
  await page.setViewportSize({width: 390, height: 450});
  await expect(app.field('Notes')).toBeInViewport({ratio: 0.9});
  await expect(app.button('Save')).toBeInViewport({ratio: 1});
});

test('deleting an event says what goes, and takes it', async ({app}) => {
  await app.start(weddingData());
  await app.openEvent();
  await app.button('More options').click();
  await app.option('Delete').click();
  await expect(app.dialog).toContainText(/6 segments\s7 tasks\s2 transactions/);
  await app.id('confirm-yes').click();
  await expect(app.id('event-card')).toHaveCount(2);
  await expect
    .poll(app.stored)
    .toMatchObject({segments: [], tasks: [], transactions: [{}, {}]});
});

test('a French wedding, entered by hand, runs across midnight', async ({
  app,
}) => {
  await app.start(
    {events: [anEvent({startTime: '19:00', status: 'ongoing'})]},
    at('19:00'),
  );
  await app.openEvent();
  await app.addSegments([90, 10, 25, 40, 45, 45, 45, [45, '00:00'], 45]);
  const starts = [
    '19:00',
    '20:30',
    '20:40',
    '21:05',
    '21:45',
    '22:30',
    '23:15',
    '00:00 +1',
    '00:45 +1',
  ];
  await expect(app.id('segment-start')).toHaveText(starts);
  await app.id('run-open').click();
  for (const [index, end] of [...starts.slice(1), '01:30 +1'].entries()) {
    await expect(app.id('run-current')).toHaveText(`Part ${index + 1}`);
    await app.setTime(
      at(end.slice(0, 5), end.endsWith('+1') ? '2027-03-21' : '2027-03-20'),
    );
    await expect(app.id('run-remaining')).toHaveText('0:00');
    await app.done();
  }
  await expect(app.id('run-actual-length')).toHaveText('6 h 30 min');
});
