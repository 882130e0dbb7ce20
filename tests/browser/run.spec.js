import {anEvent, aSegment, aTask, programme, times} from '../support/records';
import {at, expect, test} from './app';

async function resume(app, event, segments, now) {
  await app.start(
    {events: [anEvent({status: 'ongoing', ...event})], segments},
    now,
  );
  await app.id('run-resume').click();
}
const GAP = [30, 20, [15, '18:00']];

for (const [name, startTime, parts, tick, now, shown] of [
  [
    'on time',
    '18:00',
    [15, 30],
    null,
    at('18:05'),
    {remaining: '10:00', behind: 'On time', finish: '18:45'},
  ],
  [
    'overtime',
    '18:00',
    [30],
    null,
    at('18:34'),
    {remaining: '-4:00', behind: '4 min behind', finish: '18:34'},
  ],
  [
    'a late tick',
    '18:00',
    [30, 20],
    '18:35',
    at('18:36'),
    {remaining: '14:00', own: '19:00', behind: '5 min behind', finish: '18:55'},
  ],
  [
    'an early tick',
    '20:00',
    [30, 30, 30, 30],
    '20:20',
    at('20:20'),
    {remaining: '40:00', own: '30:00', behind: '10 min ahead', finish: '21:50'},
  ],
  [
    'a gap',
    '17:00',
    GAP,
    '17:35',
    at('17:35'),
    {remaining: '15:00', own: '20:00', behind: '5 min behind', finish: '18:15'},
  ],
  [
    'a missed fixed time',
    '17:00',
    GAP,
    '17:45',
    at('17:45'),
    {
      remaining: '5:00',
      own: '20:00',
      behind: '15 min behind',
      finish: '18:20',
      missed: 'Part 3 18:00: 5 min short',
    },
  ],
  [
    'midnight',
    '23:30',
    [60],
    null,
    at('00:10', '2027-03-21'),
    {remaining: '20:00', behind: 'On time', finish: '00:30 +1'},
  ],
  [
    'a wait',
    '22:00',
    [60, [15, '00:30']],
    '23:00',
    at('23:50'),
    {
      remaining: '55:00',
      'starts-in': '40:00',
      behind: 'On time',
      finish: '00:45 +1',
    },
  ],
]) {
  test(`the stage shows the times for ${name}`, async ({app}) => {
    const segments = programme(parts);
    if (tick) Object.assign(segments[0], {done: true, doneAt: at(tick)});
    await resume(app, {startTime}, segments, now);
    await expect(app.id('run-remaining')).toHaveText(shown.remaining);
    for (const [id, text] of Object.entries(shown))
      await expect(app.id(`run-${id}`)).toContainText(text);
  });
}

test('Starts now times the segment from that moment', async ({app}) => {
  await resume(app, {startTime: '20:00'}, programme([60]), at('20:15'));
  await app.button('Starts now').click();
  await expect(app.id('run-remaining')).toHaveText('45:00');
  await expect(app.id('run-own')).toContainText('1:00:00');
  await expect(app.id('run-behind')).toHaveText('15 min behind');
  await expect(app.id('run-finish')).toHaveText('Finish 21:15');
});

for (const [date, now, finish] of [
  ['2027-03-28', '2027-03-28T00:40Z', '04:30'],
  ['2027-10-31', '2027-10-30T23:40Z', '02:30'],
]) {
  test(`two hours last two hours when the clocks change on ${date}`, async ({
    app,
  }) => {
    await resume(
      app,
      {date, startTime: '01:30'},
      programme([120]),
      Date.parse(now),
    );
    await expect(app.id('run-remaining')).toHaveText('1:50:00');
    await expect(app.id('run-finish')).toHaveText(`Finish ${finish}`);
  });
}

test.describe('in a zone that changes', () => {
  test.use({timezoneId: async ({}, provide) => provide(undefined)}); // eslint-disable-line no-empty-pattern
  test('18:00 stays 18:00', async ({app, page}) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', {
      timezoneId: 'Europe/Paris',
    });
    await resume(app, {}, programme([30]), at('18:10'));
    await expect(app.id('run-remaining')).toHaveText('20:00');
    await session.send('Emulation.setTimezoneOverride', {
      timezoneId: 'Europe/London',
    });
    await expect(app.id('run-remaining')).toHaveText('1:20:00');
    await expect(app.text('Now · 18:00')).toBeVisible();
  });
});

test('a double tap advances once; ticks and Undo outlive restarts', async ({
  app,
}) => {
  await resume(app, {}, programme([10, 10, 10, 10]), at('18:05'));
  await expect(app.id('run-done')).toBeEnabled();
  await app.id('run-done').evaluate(async button => {
    button.click();
    await Promise.resolve();
    button.click();
  });
  for (const [part, step] of [
    [2, app.done],
    [3, () => app.button('Undo').click()],
    [2, () => app.button('Undo').click()],
  ]) {
    await app.restart();
    await app.id('run-resume').click();
    await expect(app.id('run-current')).toHaveText(`Part ${part}`);
    await step();
  }
  await expect(app.id('run-current')).toHaveText('Part 1');
});

test('skipping, editing and coming back leave the timer alone', async ({
  app,
}) => {
  await resume(app, {}, programme([10, 10, 10]), at('18:04'));
  await app.button('Running order').click();
  await app.role('checkbox', 'Part 2').click();
  await app.button('Edit rundown').click();
  await app.id('run-open').click();
  await expect(app.id('run-remaining')).toHaveText('6:00');
  await expect(app.id('run-next')).toContainText('Part 3');
  await app.button('Leave Run mode').click();
  await expect(app.dialog).toContainText('Leave Run mode?');
});

test('ticks from a rehearsal can be cleared, and the end completes the event', async ({
  app,
}) => {
  await resume(
    app,
    {},
    [aSegment({doneAt: at('10:00')}), aSegment()],
    at('18:00'),
  );
  await app.button('Clear ticks').click();
  await app.id('confirm-yes').click();
  await expect(app.id('run-progress')).toHaveText('0/2');
  await app.done();
  await app.done();
  await app.page.waitForTimeout(520);
  await app.button('Mark event Completed').click();
  await expect(app.id('event-card')).toContainText('Completed');
});

for (const [width, height] of [
  [320, 568],
  [568, 320],
]) {
  test(`the longest title and script leave the timer and Done at ${width}×${height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width, height});
    await resume(
      app,
      {},
      [
        aSegment({
          title: 'Long words '.repeat(11).slice(0, 120),
          script: 'word '.repeat(4000),
        }),
        aSegment(),
      ],
      at('18:20'),
    );
    await expect(app.id('run-remaining')).toBeInViewport({ratio: 1});
    await expect(app.id('run-done')).toBeInViewport({ratio: 1});
    expect(
      (await app.id('run-done').boundingBox()).height,
    ).toBeGreaterThanOrEqual(72);
  });
}

test('the number turns amber in the last minute and red when over', async ({
  app,
}) => {
  await resume(app, {}, programme([10]), at('18:05'));
  for (const [time, text, colour] of [
    ['18:08:59', '1:01', 'rgb(30, 43, 79)'],
    ['18:09:01', '0:59', 'rgb(138, 83, 0)'],
    ['18:10:01', '-0:01', 'rgb(179, 38, 30)'],
  ]) {
    await app.setTime(at(time));
    await expect(app.id('run-remaining')).toHaveText(text);
    await expect(app.id('run-remaining')).toHaveCSS('color', colour);
  }
});

test('a rehearsal times each segment on its own', async ({app}) => {
  const eve = time => at(time, '2027-03-18');
  await resume(app, {}, programme([10, 20]), eve('09:00'));
  await expect(app.id('run-remaining')).toHaveText('10:00');
  await app.setTime(eve('09:04'));
  await expect(app.id('run-remaining')).toHaveText('6:00');
  await expect(app.id('run-planned')).toHaveText('Remaining 2 d 9 h');
  await expect(app.id('run-finish')).toHaveCount(0);
  await app.done();
  await expect(app.id('run-remaining')).toHaveText('20:00');
});

test('each script begins at its top, in the remembered size', async ({app}) => {
  const script = 'A line\n'.repeat(80);
  await resume(
    app,
    {},
    times(3, () => aSegment({script})),
    at('18:05'),
  );
  await app.button('Text size').click();
  const top = async () => (await app.id('run-script').boundingBox()).y;
  const atFirst = await top();
  async function tickInOrder() {
    await app.button('Running order').click();
    await app.id('order-row').nth(1).getByRole('checkbox').click();
    await app.button('Back').click();
  }
  for (const advance of [app.done, tickInOrder]) {
    await app.id('run-script').hover({position: {x: 20, y: 20}});
    await app.page.mouse.wheel(0, 600);
    await expect.poll(top).toBeLessThan(0);
    await advance();
    await expect.poll(top).toBeGreaterThanOrEqual(atFirst);
  }
  await app.restart();
  await app.id('run-resume').click();
  await expect(app.id('run-script')).toHaveCSS('font-size', '28px');
});

test("only the current segment's script shows, whichever way the show moves", async ({
  app,
}) => {
  const parts = times(4, index =>
    aSegment({position: index, script: `Script ${index + 1}`}),
  );
  await resume(app, {}, parts, at('18:05'));
  const shows = text => expect(app.id('run-script')).toHaveText([text]);
  await shows('Script 1');
  await app.done();
  await shows('Script 2');
  await app.button('Undo').click();
  await shows('Script 1');

  await app.button('Running order').click();
  await app.id('order-row').nth(1).getByRole('checkbox').click();
  await app.button('Edit rundown').click();
  await app.id('segment-row').nth(2).click();
  await app.fill({Script: 'Rewritten'});
  await app.button('Save').click();
  await app.button('Back').click();
  await app.button('Back').click();
  await shows('Script 1');
  await app.done();
  await shows('Rewritten');
});

test('Done shows a press as the finger lands', async ({app, page}) => {
  await resume(app, {}, programme([10, 20]), at('18:05'));
  await app.id('run-done').hover();
  await expect(app.id('run-done')).toHaveCSS('opacity', '1');
  await page.clock.pauseAt(at('18:06'));
  await page.mouse.down();
  await expect(app.id('run-done')).toHaveCSS('opacity', '0.55');
});

test('a slip in the running order, mended at once, leaves the timer alone', async ({
  app,
}) => {
  const segments = programme([10, 10]);
  Object.assign(segments[0], {done: true, doneAt: at('18:12')});
  segments[1].startedAt = at('18:13');
  await resume(app, {}, segments, at('18:15'));
  await app.button('Running order').click();
  const first = app.role('checkbox', 'Part 1');
  const stored = async () => (await app.stored()).segments;
  await first.uncheck();
  await first.check();
  await expect.poll(stored).toEqual(segments);

  await first.uncheck();
  await app.setTime(at('18:20'));
  await first.check();
  await expect
    .poll(stored)
    .toMatchObject([{doneAt: at('18:20')}, {startedAt: null}]);
});

test('after a rehearsal is cleared, the show gets its offer to start', async ({
  app,
}) => {
  await app.start(
    {
      events: [anEvent()],
      segments: [aSegment({doneAt: at('15:00')}), aSegment()],
      tasks: [aTask({title: 'Script', priority: 'high'})],
    },
    at('17:58'),
  );
  await app.id('run-resume').click();
  await app.button('Clear ticks').click();
  await app.id('confirm-yes').click();
  await expect(app.dialog).toContainText(/Set this event to Ongoing.*Script/);
});
