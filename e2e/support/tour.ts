import fs from 'node:fs';
import type {Page} from '@playwright/test';
import {sharedPath} from '../../test/support/catalogues';
import {openCard} from './card';
import {importCollection} from './collection';
import {button, expect, goBack, hold, openApp, openTab} from './fixtures';
import {openField, openFilters, resultRow, searchBox, tick} from './search';

/** Called on each screen and sheet of a tour, once it is open. */
type Look = (place: string) => Promise<void>;

const exportNamed = (name: string) => fs.readFileSync(sharedPath('imports', name), 'utf8');

const stepsOn = (page: Page, look: Look) => {
  const visit = async (name: string | RegExp) => {
    await button(page, name).first().tap();
    await look(String(name));
  };
  const close = async () => {
    await button(page, 'Close').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  return {
    visit,
    close,
    peek: async (name: string | RegExp) => {
      await visit(name);
      await close();
    },
    drop: async (name: string | RegExp) => {
      await visit(name);
      await goBack(page);
    },
  };
};

/** Between them, these open every screen of the app with real cards in it. */
export const TOURS: Record<string, (page: Page, look: Look) => Promise<void>> = {
  'search and cards': async (page, look) => {
    const {close, peek} = stepsOn(page, look);
    await openApp(page);
    await look('Search');
    await searchBox(page).fill('lightning c>=r');
    await resultRow(page, 'Lightning Angel').waitFor();
    await look('Results');
    await hold(resultRow(page, 'Lightning Angel'));
    await look('Add menu');
    await close();
    await tick(await openField(await openFilters(page), 'Colour identity'), 'Red');
    await look('Filters');
    await close();
    await searchBox(page).fill('lightnig bolt');
    await look('No results');
    await openCard(page, 'real', 'Book of Mazarbul');
    await look('Card');
    await peek('Add to collection');
    await peek('Add to deck');
    await openCard(page, 'real', 'Forest');
    await button(page, /^All \d+ printings/).scrollIntoViewIfNeeded();
    await look('Legality and printings');
    await peek(/^All \d+ printings/);
  },

  collection: async (page, look) => {
    const {visit, close, drop} = stepsOn(page, look);
    await openApp(page, '/app/collection');
    await look('Empty collection');
    await importCollection(page, exportNamed('cardsphere-haves-large.csv'));
    await look('Collection');
    await page.getByTestId('entry').first().tap();
    await look('Entry');
    await close();
    await drop('Stats');
    await drop('Manage tags');
    await button(page, 'Select').tap();
    await visit('Select all shown');
    await visit('Move');
  },

  'decks and wishlists': async (page, look) => {
    const {visit, peek, close} = stepsOn(page, look);
    await openApp(page, '/app/decks');
    await visit('Import');
    await page
      .getByRole('textbox', {name: 'Card list'})
      .fill(exportNamed('arena-brawl-dar-y22.txt') + '\n1 No Such Card');
    await visit('Preview');
    await button(page, 'Skip all unmatched lines').tap();
    await visit('Confirm');
    await visit('Stats and export');
    await peek('Export');
    await goBack(page);
    await page.getByLabel('Search cards to add').fill('sol ring');
    await button(page, /^Sol Ring,/).waitFor();
    await look('Quick add');
    await button(page, /^Sol Ring,/).tap();
    await button(page, 'Add to wishlist').tap();
    await visit('New wishlist');
    await page.getByRole('textbox', {name: 'Name'}).fill('Upgrades for the next Commander night');
    await button(page, 'Create').tap();
    await expect(page.getByText(/^Added 1/)).toBeVisible();
    await openApp(page, '/app/decks');
    await look('Decks');
    await visit('Wishlists');
    await visit(/^Upgrades/);
    await visit('Share');
    await close();
  },

  'tools and more': async (page, look) => {
    const {visit, peek, drop} = stepsOn(page, look);
    await openApp(page, '/app/tools');
    await look('Tools');
    await button(page, /^Life tracker/).tap();
    await button(page, 'New game').tap();
    await page.getByRole('radio', {name: '5 players'}).tap();
    await button(page, 'Start game').tap();
    await visit('Player 1 loses life');
    await peek('Log');
    await goBack(page);
    await button(page, /^Dice/).tap();
    await drop('Roll d100');
    await drop(/^Round timer/);
    await drop(/^Mana pool/);
    await openTab(page, 'More');
    await look('More');
    await drop(/^Sign in/);
    await visit('Sets');
    await drop(/^Lorwyn Eclipsed,/);
    await goBack(page);
    await visit('Comprehensive Rules');
    await page.getByRole('textbox').fill('hybrid');
    await drop(/^107\.4e/);
    await goBack(page);
    await drop(/^About/);
  },
};
