import {anEvent, aTask, programme, times} from '../support/records';
import {at, expect, test} from './app';

const numbered = count =>
  times(count, index =>
    aTask({title: `No. ${index + 1} ${'and more '.repeat(index % 7)}`.trim()}),
  );
const task = (app, number) =>
  app.id('task-row').filter({hasText: new RegExp(`No\\. ${number}\\b`)});

async function scrollTo(app, row, step) {
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, step);
    await expect(row).toBeInViewport({timeout: 100});
  }).toPass({intervals: [0]});
}

test('of 200 tasks few are drawn, all can be reached, and ticks hold', async ({
  app,
}) => {
  await app.start({events: [anEvent()], tasks: numbered(200)});
  await app.openEvent('checklist');
  await task(app, 1).getByRole('checkbox').click();
  await scrollTo(app, task(app, 200), 500);
  await task(app, 200).getByRole('checkbox').click();
  await expect.poll(() => app.id('task-row').count()).toBeLessThan(60);
  await scrollTo(app, task(app, 1), -500);
  await expect(task(app, 1).getByRole('checkbox')).toBeChecked();
  await expect(app.id('checklist-percent')).toHaveText('1%');
});

test('a task added at either end of a long list is in view', async ({
  app,
  page,
}) => {
  await app.start({events: [anEvent()], tasks: numbered(190)});
  await app.openEvent('checklist');
  for (const priority of ['Low', 'High', 'Medium']) {
    await app.role('radio', priority).click();
    await app.id('quick-add-input').fill(`New ${priority}`);
    await page.keyboard.press('Enter');
    await expect(app.text(`New ${priority}`)).toBeInViewport({ratio: 1});
  }
  await expect(task(app, 186)).toBeInViewport();

  await scrollTo(app, task(app, 150), -300);
  await task(app, 150).getByRole('button').click();
  await app.option('Edit').click();
  await app.button('Back').click();
  await page.waitForTimeout(300);
  await expect(task(app, 150)).toBeInViewport();
});

test('a long running order opens at the current segment', async ({app}) => {
  const segments = programme(times(200, () => 1)).map((segment, index) =>
    index < 150
      ? {...segment, done: true, doneAt: at('18:00') + index}
      : segment,
  );
  await app.start(
    {events: [anEvent({status: 'ongoing'})], segments},
    at('20:30'),
  );
  await app.id('run-resume').click();
  await app.button('Running order').click();
  for (const part of [150, 151, 155])
    await expect(app.role('checkbox', `Part ${part}`)).toBeInViewport();
});

test('a search leaves only its matches, each opening its own event', async ({
  app,
}) => {
  const events = times(24, index =>
    anEvent({
      id: `e${index}`,
      title: `${index % 3 ? 'Party' : 'Gala'} ${index}`,
    }),
  );
  await app.start({events});
  await scrollTo(app, app.text('Party 23'), 500);
  await app.field('Search title or venue').fill('gala');
  await expect(app.text('Gala 0')).toBeInViewport();
  await expect(app.id('event-card')).toHaveText(
    times(8, index => new RegExp(`Gala ${index * 3}\\D`)),
  );
  await app.id('event-card').nth(6).click();
  await expect(app.role('heading', 'Gala 18')).toBeVisible();
});
