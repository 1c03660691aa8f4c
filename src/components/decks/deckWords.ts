import type {DeckOverview} from '../../database/decks';
import {formatName} from '../../domain/legality';
import type {Board} from '../../domain/records';
import {countOf} from '../../domain/wording';

export const BOARD_NAMES: Record<Board, string> = {main: 'Main deck', side: 'Sideboard'};

export const BOARD_OPTIONS = (['main', 'side'] as const).map(value => ({
  value,
  label: BOARD_NAMES[value],
}));

export const deckSummary = ({format, mainCount, sideCount}: DeckOverview): string =>
  `${formatName(format)} · ${countOf(mainCount, 'card')}${sideCount > 0 ? ` + ${sideCount}` : ''}`;
