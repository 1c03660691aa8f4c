import {button, expect, goBack, openApp, test} from './support/fixtures';

test('sets are searched and filtered offline, and a set lists its cards by number', async ({
  page,
  context,
}) => {
  await openApp(page, '/app/more');
  await context.setOffline(true);
  await button(page, 'Sets').tap();
  await page.getByLabel('Search sets').fill('kamigawa neon');
  await expect(page.getByRole('heading', {name: 'Promo', exact: true})).toBeVisible();
  await page.getByRole('checkbox', {name: 'Expansion'}).tap();
  await expect(button(page, /^Kamigawa: Neon Dynasty/)).toHaveCount(1);
  await button(page, /^Kamigawa: Neon Dynasty, NEO/).tap();

  const rowTop = async number => (await button(page, new RegExp(`^${number}, `)).boundingBox()).y;
  const tops = [await rowTop(1), await rowTop(2), await rowTop(3)];
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(button(page, /^1[12]\d, /).first()).toBeAttached({timeout: 100});
  }).toPass({intervals: [0]});
});

test('the rules open by tree, by cross-reference, by number and by search', async ({
  page,
  context,
}) => {
  const heading = name => page.getByRole('heading', {name, exact: true});
  await openApp(page, '/app/more');
  await context.setOffline(true);
  await button(page, 'Comprehensive Rules').tap();
  await expect(page.getByText('Effective 17 Apr 2026')).toBeVisible();
  await button(page, '1. Game Concepts').tap();
  await button(page, '100. General').tap();
  await page.getByRole('link', {name: 'section 8'}).first().tap();
  await expect(heading('8. Multiplayer Rules')).toBeVisible();

  const search = page.getByRole('textbox');
  await search.fill('704.5x');
  await search.press('Enter');
  await expect(heading('704.5x')).toBeInViewport();
  await goBack(page);

  await search.fill('zone change');
  await button(page, /^Zone-Change Triggers:/).tap();
  await expect(heading('Zone-Change Triggers')).toBeInViewport();
});

test('the theme can be chosen, and About says what is collected', async ({page}) => {
  const title = page.getByRole('heading', {name: 'More'});
  await openApp(page, '/app/more');
  await expect(title).toHaveCSS('color', 'rgb(51, 51, 51)');
  await page.getByRole('radio', {name: 'Dark'}).tap();
  await openApp(page, '/app/more');
  await expect(title).toHaveCSS('color', 'rgb(245, 245, 245)');

  await button(page, /^About/).tap();
  await expect(page.getByText('We collect no diagnostics and no identifiers.')).toBeVisible();
  await expect(page.getByText('not endorsed by Wizards of the Coast')).toBeVisible();
  await button(page, /^SIL Open Font License/).tap();
  await expect(page.getByRole('dialog')).toContainText('PREAMBLE');
});
