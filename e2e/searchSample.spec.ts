import {expect, openApp, test} from './support/fixtures';
import {resultCount} from './support/search';

test.use({cards: 'sample'});

test('sample cards come with a notice that says how to load the real ones', async ({page}) => {
  await openApp(page);
  await expect(page.getByText(/invented sample cards.*npm run catalogue/)).toBeVisible();
  await expect(resultCount(page)).toHaveText(/^\d{2,3} cards/);
});
