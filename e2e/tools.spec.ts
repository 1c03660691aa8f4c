import {button, expect, goBack, hold, openApp, test} from './support/fixtures';

test.use({cards: 'sample'});

const seat = (page, name) => page.getByRole('group', {name, exact: true});

const notifications = page =>
  page.evaluate(async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(shown => shown.title),
  );

/** Opens the timer with a clock that the test can move, and gives the buzzes felt so far. */
const openTimer = async (page, minutes) => {
  const buzzes = [];
  await page.exposeFunction('recordBuzz', pattern => buzzes.push(pattern));
  await page.addInitScript('navigator.vibrate = pattern => recordBuzz(pattern)');
  await page.clock.install();
  await openApp(page, '/app/tools/timer');
  await expect(page.getByRole('timer')).toHaveText('50:00');
  await page.getByLabel('Round length in minutes').fill(minutes);
  await button(page, 'Start').tap();
  await expect(page.getByText('Running')).toBeVisible();
  return buzzes;
};

test('acceptance 10: a 1-minute timer notifies at 0 while the app is in the background', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await openTimer(page, '1');
  await (await context.newPage()).bringToFront();
  expect(await notifications(page)).toEqual([]);
  await page.clock.fastForward('01:00');
  await expect.poll(() => notifications(page)).toEqual(['Time is up']);
  await expect(page.getByRole('timer')).toHaveText('0:00');
});

test('with notifications denied, the timer buzzes at 5 minutes and at 0 on any screen', async ({
  page,
}) => {
  const buzzes = await openTimer(page, '6');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await goBack(page);
  await page.clock.fastForward('01:00');
  await expect(page.getByText('Five minutes left in the round')).toBeVisible();
  await expect.poll(() => buzzes.length).toBe(1);
  await page.clock.fastForward('05:00');
  await expect.poll(() => buzzes.length).toBe(2);
});

test('a paused timer stays silent, and a running one is right after a restart', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  const buzzes = await openTimer(page, '30');
  await button(page, 'Pause').tap();
  await page.clock.fastForward('45:00');
  await expect(page.getByRole('timer')).toHaveText(/^(29:\d\d|30:00)$/);
  expect([await notifications(page), buzzes]).toEqual([[], []]);

  await button(page, 'Start').tap();
  await page.clock.fastForward('10:01');
  await openApp(page, '/app/tools/timer');
  await expect(page.getByRole('timer')).toHaveText(/^19:\d\d$/);
  await button(page, 'Reset').tap();
  await expect(page.getByRole('timer')).toHaveText('30:00');
});

test('acceptance 11: holding minus on player 2 of 4 takes 40 life to 30 and logs −10', async ({
  page,
}) => {
  await openApp(page, '/app/tools/life');
  await button(page, 'New game').tap();
  await page.getByRole('radio', {name: '4 players'}).tap();
  await page.getByRole('radio', {name: '40 life'}).tap();
  await button(page, 'Start game').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await hold(button(page, 'Player 2 loses life'), 1200);
  await expect(page.getByTestId('life')).toHaveText(['40', '40', '40', '30']);
  await expect(seat(page, 'Player 2')).toContainText('30Damage 10Gain 0');
  await button(page, 'Log').tap();
  await expect(page.getByRole('listitem')).toHaveText([/Player 2, now 30−10$/]);
});

test('a game keeps its names and totals over a restart, and a new one asks first', async ({
  page,
}) => {
  await openApp(page, '/app/tools/life');
  await button(page, 'Rename Player 1').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill('Elves');
  await button(page, 'Save').tap();
  await button(page, 'Elves gains life').tap();
  await button(page, 'Elves gains life').tap();
  await button(page, 'Elves loses life').tap();
  await openApp(page, '/app/tools/life');
  await expect(seat(page, 'Elves')).toContainText('21Damage 1Gain 2');

  await button(page, 'New game').tap();
  await button(page, 'Start game').tap();
  await button(page, 'Cancel').tap();
  await expect(seat(page, 'Elves').getByTestId('life')).toHaveText('21');
  await button(page, 'Start game').tap();
  await button(page, 'End game').tap();
  await expect(seat(page, 'Elves')).toContainText('20Damage 0Gain 0');
});

test('acceptance 12: after 51 rolls of a d20 the history holds 50, all from 1 to 20', async ({
  page,
}) => {
  await openApp(page, '/app/tools/dice');
  for (let roll = 0; roll < 51; roll++) {
    await button(page, 'Roll d20').tap();
  }
  await expect(page.getByRole('listitem')).toHaveCount(50);
  const results = await page.getByTestId('history value').allTextContents();
  expect(results.filter(result => /^([1-9]|1\d|20)$/.test(result))).toHaveLength(50);
  expect(new Set(results).size).toBeGreaterThan(5);

  await button(page, 'Flip a coin').tap();
  await openApp(page, '/app/tools/dice');
  await expect(page.getByTestId('history value')).toHaveText([
    /Heads|Tails/,
    ...results.slice(0, 49),
  ]);
});

test('the mana pool counts six kinds and clears', async ({page}) => {
  await openApp(page, '/app/tools');
  await button(page, /^Mana pool/).tap();
  for (const kind of ['white', 'blue', 'black', 'red', 'green', 'colourless', 'red']) {
    await button(page, `One more ${kind} mana`).tap();
  }
  await button(page, 'One fewer blue mana').tap();
  await expect(page.getByTestId(/^count of/)).toHaveText(['1', '0', '1', '2', '1', '1']);
  await button(page, 'Clear').tap();
  await expect(page.getByText('0 mana floating')).toBeVisible();
});

test('Again shows another random card', async ({page}) => {
  await openApp(page, '/app/tools/random');
  await expect(button(page, 'Add to deck')).toBeVisible();
  const first = await page.getByRole('heading').allTextContents();
  await expect(async () => {
    await button(page, 'Again').tap();
    await expect(button(page, 'Add to deck')).toBeVisible();
    expect(await page.getByRole('heading').allTextContents()).not.toEqual(first);
  }).toPass();
});
