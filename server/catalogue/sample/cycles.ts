import {COLORS, type Color} from '../../../src/domain/card';

// Cards that come once per colour or pair of colours, in the line format of cards.ts.

const THEMES: Record<
  Color,
  [place: string, folk: string, land: string, ability: string, effect: string]
> = {
  W: ['Dawnfield', 'Human', 'Plains', 'Vigilance', 'you gain 3 life'],
  U: ['Tidewater', 'Merfolk', 'Island', 'Flying', 'draw a card'],
  B: ['Gravemoor', 'Zombie', 'Swamp', 'Deathtouch', 'each opponent loses 2 life'],
  R: ['Cinderpeak', 'Goblin', 'Mountain', 'Haste', 'create a Spark token'],
  G: ['Fernhollow', 'Elf', 'Forest', 'Trample', 'create a Pear token'],
};

const GUILDS = {
  WU: 'Skyward',
  WB: 'Vesper',
  UB: 'Undertow',
  UR: 'Squall',
  BR: 'Ashen',
  BG: 'Mulch',
  RG: 'Wildfire',
  RW: 'Beacon',
  GW: 'Meadow',
  GU: 'Estuary',
};

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

const colorCycle = (color: Color): string => {
  const [place, folk, land, ability, effect] = THEMES[color];
  const mana = `{${color}}`;
  return `
c|${place} Recruit|${mana}|Creature — ${folk} Soldier||1/2
c|${place} Lookout|{1}${mana}|Creature — ${folk} Scout|${ability}|2/1
c|${place} Herald|{2}${mana}|Creature — ${folk} Bard|When ~ enters, ${effect}.|2/2
u|${place} Veteran|{2}${mana}${mana}|Creature — ${folk} Warrior|${ability}¶When ~ dies, ${effect}.|3/4
r|${place} Zealot|${mana}${mana}${mana}|Creature — ${folk} Cleric|Other ${folk} creatures you control have ${ability.toLowerCase()}.|3/3
m|Avatar of ${place}|{4}${mana}${mana}|Creature — Avatar|${ability}, ward {3}¶Whenever ~ attacks, ${effect}.|6/6
c|${place} Blessing|${mana}|Instant|Target creature gains ${ability.toLowerCase()} until end of turn. Scry 1.
c|News from ${place}|{1}${mana}|Sorcery|${capitalised(effect)}.¶Flashback {3}${mana}
u|Shrine of ${place}|{3}${mana}|Legendary Enchantment — Shrine|At the beginning of your upkeep, ${effect}.
u|${place} Compass|{2}|Artifact|{T}: Add ${mana}.
u|${place} Pilgrimage|{2/${color}}{2/${color}}|Sorcery|Search your library for a ${land} card, put it onto the battlefield, then shuffle.
u|${place} Graft|{1}{${color}/P}|Instant|Target creature gets +1/+1 and gains ${ability.toLowerCase()} until end of turn.
c|${place} Husk|{1}{C/${color}}|Creature — Eldrazi Drone|${ability}|1/2
c|${place} Outpost||Land|~ enters tapped.¶{T}: Add ${mana}.¶Cycling ${mana}
c|Snow-Covered ${land}||Basic Snow Land — ${land}|({T}: Add ${mana}.)`;
};

const pairCycle = ([pair, guild]: [string, string]): string => {
  const [a, b] = [...pair] as [Color, Color];
  const [, folk, firstLand, firstAbility, firstEffect] = THEMES[a];
  const [, , secondLand, secondAbility, secondEffect] = THEMES[b];
  const both = `{${a}}{${b}}`;
  return `
c|${guild} Initiate|{${a}/${b}}|Creature — ${folk} Citizen|{3}{${a}/${b}}: ~ gets +2/+2 until end of turn.|1/1
u|${guild} Envoy|${both}|Creature — ${folk} Advisor|${firstAbility}, ${secondAbility.toLowerCase()}|2/2
u|${guild} Accord|{1}${both}|Instant|Choose one —¶• ${capitalised(firstEffect)}.¶• ${capitalised(secondEffect)}.
r|The ${guild} Speaker|{3}${both}|Legendary Creature — ${folk} Noble|${secondAbility}¶At the beginning of your end step, ${firstEffect}.|4/5
r|${guild} Conversion|{2}{${a}/${b}/P}|Enchantment|Whenever you cast a multicolored spell, ${secondEffect}.
c|${guild} Seal|{2}|Artifact|{1}, {T}: Add ${both}.
r|${guild} Crossing||Land — ${firstLand} ${secondLand}|({T}: Add {${a}} or {${b}}.)¶~ enters tapped unless you pay 2 life.`;
};

export const CYCLE_CARDS = {
  zfd: COLORS.map(colorCycle).join(''),
  zgl: Object.entries(GUILDS).map(pairCycle).join(''),
};

export const BASIC_LANDS = COLORS.map(color => {
  const land = THEMES[color][2];
  return `c|${land}||Basic Land — ${land}|({T}: Add {${color}}.)`;
}).join('\n');
