// A short invented rule book, laid out like the published one.

const ACTIONS = {
  Destroy: 'To destroy a permanent, put it into its owner’s graveyard.',
  Mill: 'To mill cards, put that many from the top of your library into your graveyard.',
  Scry: 'To scry, look at that many cards from the top of your library and put each on the top or the bottom.',
  Transform: 'To transform a double-faced permanent, turn it to its other face.',
};

const ABILITIES = {
  Deathtouch: 'Any damage that this deals to a creature is enough to destroy it.',
  Defender: 'This creature stays at home: it never attacks.',
  'Double strike':
    'This creature deals its combat damage twice, once early and once with the rest.',
  Enchant: 'This Aura goes only on the kind of thing that it names.',
  Equip: 'Pay the cost on your own turn to move this Equipment onto one of your creatures.',
  'First strike': 'This creature deals its combat damage before ordinary creatures do.',
  Flash: 'Cast this whenever you could cast an instant.',
  Flying: 'Only creatures that have flying or reach may block this creature.',
  Haste: 'This creature may attack and pay {T} on the turn it arrives.',
  Hexproof: 'Opponents may not choose this as a target.',
  Indestructible: 'Neither damage nor “destroy” removes this from the battlefield.',
  Lifelink: 'When this deals damage, its controller gains as much life.',
  Protection: 'Things of the named kind may not block, target, damage or be attached to this.',
  Reach: 'This creature may block creatures that have flying.',
  Trample: 'Combat damage beyond what the blockers can take goes on to the player.',
  Vigilance: 'This creature stays untapped when it attacks.',
  Ward: 'An opponent who targets this pays the cost, or the spell or ability is countered.',
  Menace: 'It takes at least two creatures to block this one.',
  Cycling: 'Pay the cost and discard this card to draw another.',
  Kicker: 'You may pay this on top of the spell’s cost for a greater effect.',
  Flashback: 'Cast this once more from your graveyard for the cost shown, then exile it.',
  Suspend: 'Exile this from your hand for the cost shown, and cast it free that many turns later.',
  Crew: 'Tap creatures with that much power in all to make this Vehicle a creature for the turn.',
  Partner: 'Two legendary cards that both have partner may lead one deck together.',
  Aftermath: 'This half of the card is cast from the graveyard only.',
  Mutate: 'Cast this for the cost shown to merge it with one of your creatures.',
  Prototype: 'You may cast this smaller, with the cost and size shown.',
  'Level up': 'Pay the cost on your own turn to put a level counter on this creature.',
};

/** Landfall stands for the ability words, which cards list as keywords and no rule defines. */
export const SAMPLE_KEYWORDS = [...Object.keys(ABILITIES), 'Scry', 'Landfall'];

const BASICS = `1. Game Concepts
100. General
100.1. These rules were invented for the sample cards. They are not the rules of any real game.
100.2. Each player brings a deck.
100.2a A deck has at least sixty cards, and at most four of any card but a basic land.
100.2b A card that gives its own limit overrides rule 100.2a.
Example: A deck may hold five copies of Five Ferrymen.
104. Ending the Game
104.1. A player whose life reaches 0 loses, as does one who must draw from an empty library.
106. Mana
106.1. Mana pays for spells. Its colors are white {W}, blue {U}, black {B}, red {R} and green {G}.
106.1a Colorless mana is written {C}.
106.2. Unspent mana is lost when a step ends. See rule 500.1.
5. Turn Structure
500. General
500.1. In a turn a player untaps, draws, plays cards, attacks and plays cards again.
506. Combat
506.1. The attacker chooses attackers, then the defender chooses blockers.
506.1a Some abilities limit who may block. See rule 702, “Keyword Abilities.”
7. Additional Rules`;

const VARIANTS = `9. Casual Variants
903. Commander
903.1. A Commander deck has one hundred different cards, led by a legendary creature.
903.2. Each player starts with 40 life.`;

const KEYWORD_SECTIONS = [
  {section: 701, heading: 'Keyword Actions', meanings: Object.entries(ACTIONS)},
  {section: 702, heading: 'Keyword Abilities', meanings: Object.entries(ABILITIES)},
];

const keywordRules = KEYWORD_SECTIONS.flatMap(({section, heading, meanings}) => [
  `${section}. ${heading}`,
  `${section}.1. Each word in this section stands for a longer rule.`,
  ...meanings.flatMap(([word, meaning], at) => [
    `${section}.${at + 2}. ${word}`,
    `${section}.${at + 2}a ${meaning}`,
  ]),
]);

const glossary = [
  'Library\nA player’s deck, once the game has begun.',
  'Mana\n1. What pays for spells.\n2. The symbols that stand for it.\nSee rule 106, “Mana.”',
  ...KEYWORD_SECTIONS.flatMap(({section, meanings}) =>
    meanings.map(([word], at) => `${word}\nA keyword. See rule ${section}.${at + 2}, “${word}.”`),
  ),
].sort();

export const SAMPLE_RULES = [
  'Sample rules, effective as of January 15, 2026.',
  BASICS,
  ...keywordRules,
  VARIANTS,
  'Glossary',
  ...glossary,
  'Credits',
].join('\n\n');
