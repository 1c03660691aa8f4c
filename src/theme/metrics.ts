import type {TextStyle} from 'react-native';

/** `l` is the screen's gutter and a card's padding; `m` the gap between cards. */
export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32} as const;

export const radius = {tag: 4, control: 8, card: 12, dialog: 16, sheet: 20, round: 999} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** On a tablet, content stops growing here. */
export const READING_WIDTH = 720;

export const typeScale = {
  counter: {fontSize: 72, fontWeight: '700', fontVariant: ['tabular-nums']},
  figure: {fontSize: 32, fontWeight: '700', fontVariant: ['tabular-nums']},
  pageTitle: {fontSize: 24, fontWeight: '700'},
  title: {fontSize: 20, fontWeight: '700'},
  listTitle: {fontSize: 18, fontWeight: '600'},
  heading: {fontSize: 16, fontWeight: '600'},
  body: {fontSize: 16},
  rules: {fontSize: 15, lineHeight: 22},
  label: {fontSize: 14, fontWeight: '600'},
  secondary: {fontSize: 14},
  caption: {fontSize: 12},
  chart: {fontSize: 10},
} satisfies Record<string, TextStyle>;

/** How far text, and the symbols within it, follow the reader's text size. */
export const LARGEST_TEXT_SCALE = 2;
