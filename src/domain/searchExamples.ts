/** Offered until the user has searches of their own. */
export const FIRST_EXAMPLES = [
  '"draw a card"',
  't:creature pow>=5',
  'c=rg mv<=3',
  'r:mythic usd<=5',
];

/** The help sheet's searches, each with what it finds. */
export const SEARCH_EXAMPLES: Record<string, [text: string, meaning: string][]> = {
  Words: [
    ['light bol', 'The starts of words, in names and rules text'],
    ['goyf', 'Three or more letters, also inside a name'],
    ['"draw two cards"', 'A phrase'],
    ['o:"{T}: add"', 'Rules text only, with symbols in braces'],
  ],
  Combine: [
    ['t:goblin c>=r mv<=2 -kw:haste', 'Every part must hold; a minus excludes'],
    ['t:creature -t:human', 'Creatures, but no Humans'],
  ],
  'Colour and cost': [
    ['c:rg', 'Red and green, maybe more'],
    ['c=rg', 'Exactly red and green'],
    ['id:wub', 'Fits a white, blue and black commander'],
    ['m={1}{R}{R}', 'Exactly this mana cost'],
  ],
  Numbers: [
    ['mv=3', 'Mana value; numbers take =, >= and <='],
    ['pow>=5 tou<=2', 'Power and toughness'],
    ['usd<=1 r:mythic', 'Price in dollars, and rarity'],
  ],
  'Play and printings': [
    ['kw:flying', 'A keyword'],
    ['f:modern', 'Legal in a format'],
    ['banned:commander', 'Banned in a format'],
    ['restricted:vintage', 'Restricted in a format'],
    ['s:neo', 'Printed in a set, by its code'],
    ['a:"rebecca guay"', 'By an artist'],
  ],
  'Your collection': [
    ['is:owned', 'Cards that you own'],
    ['tag:trade', 'Cards with one of your tags'],
  ],
};
