import fs from 'node:fs';
import path from 'node:path';

const CARDS = [
  ['Lightning Kite', '{1}{R}', 2, 'Creature — Elemental Bird', 'Flying, haste', 'R'],
  ['Lightning Tithe', '{R}', 1, 'Instant', 'Lightning Tithe deals 3 damage to any target.', 'R'],
  ['Forest', '', 0, 'Basic Land — Forest', '({T}: Add {G}.)', 'G'],
] as const;

/** Writes the sample cards in the published formats, and returns their folder. */
export const writeSampleFiles = (folder: string): string => {
  fs.mkdirSync(folder, {recursive: true});
  const cards = CARDS.map(([name, cost, cmc, type, text, color], at) => ({
    id: `0000000${at}-0000-4000-8000-000000000000`,
    oracle_id: `0000000${at}-0000-4000-8000-000000000001`,
    name,
    layout: 'normal',
    cmc,
    mana_cost: cost,
    type_line: type,
    oracle_text: text,
    colors: cost ? [color] : [],
    color_identity: [color],
    legalities: {modern: 'legal'},
    set: 'zth',
    set_name: 'Thunderhead',
    set_type: 'expansion',
    released_at: '2024-02-09',
    collector_number: String(at + 1),
    rarity: 'common',
    prices: {usd: '1.25', usd_foil: '3.50'},
  }));
  fs.writeFileSync(path.join(folder, 'cards.json'), JSON.stringify(cards));
  return folder;
};
