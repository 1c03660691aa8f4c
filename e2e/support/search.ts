import type {Locator, Page} from '@playwright/test';
import {button, expect} from './fixtures';

export const searchBox = (page: Page) => page.getByRole('textbox', {name: 'Search cards'});

export const resultCount = (page: Page) => page.getByTestId('result-count');

/** The row of the card with this name. */
export const resultRow = (page: Page, name: string) =>
  page
    .getByTestId('result')
    .filter({has: page.locator(`[aria-label^=${JSON.stringify(`${name}, `)}]`)});

/** What the rows on screen say ("name, type line, set"), top first. The list recycles its rows. */
export const visibleRows = (page: Page) =>
  page.getByTestId('results').evaluate(list => {
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid=result] > button')]
      .map(row => ({box: row.getBoundingClientRect(), label: row.getAttribute('aria-label')!}))
      .filter(({box}) => box.bottom > frame.top && box.top < frame.bottom)
      .sort((a, b) => a.box.top - b.box.top)
      .map(row => row.label);
  });

export const expectFirstRow = (page: Page, name: string) =>
  expect.poll(async () => (await visibleRows(page))[0]?.slice(0, name.length + 1)).toBe(`${name},`);

/** Scrolls down until it has seen this many rows, and gives what they say. */
export const scrollThrough = async (page: Page, wanted: number) => {
  const seen = new Set<string>();
  await expect
    .poll(
      async () => {
        (await visibleRows(page)).forEach(label => seen.add(label));
        await page.getByTestId('results').evaluate(list => {
          const rows = [...list.querySelectorAll('[data-testid=result]')];
          const {bottom} = list.getBoundingClientRect();
          const drawn = Math.max(...rows.map(row => row.getBoundingClientRect().bottom));
          list.scrollTop += drawn >= bottom - 40 ? list.clientHeight * 0.8 : 0;
        });
        return seen.size;
      },
      {intervals: [30], timeout: 90_000},
    )
    .toBeGreaterThanOrEqual(wanted);
  return [...seen];
};

export const sheetNamed = (page: Page, name: string) => page.getByRole('dialog', {name});

export const openFilters = async (page: Page) => {
  await button(page, 'Filters').tap();
  return sheetNamed(page, 'Filters');
};

/** Unfolds a field of the Filters sheet. */
export const openField = async (sheet: Locator, name: string) => {
  const field = sheet.getByRole('group', {name, exact: true});
  const header = field.getByRole('button').first();
  if ((await header.getAttribute('aria-expanded')) !== 'true') {
    await header.tap();
  }
  return field;
};

export const radio = (within: Locator, name: string) =>
  within.getByRole('radio', {name, exact: true});

export const tick = async (within: Locator, ...names: string[]) => {
  for (const name of names) {
    await within.getByRole('checkbox', {name, exact: true}).tap();
  }
};

export const applyFilters = async (sheet: Locator) => {
  await button(sheet, /^Apply/).tap();
  await expect(sheet).toBeHidden();
};
