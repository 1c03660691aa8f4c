// Invented cards, one a line:  rarity [layout]|name|cost|type line|rules text|stats|flavour text
// A line that starts with // is the next face of the card above it, ¶ breaks a paragraph, and ~
// stands for the face's name. Rarities are c, u, r, m, s (special) and b (bonus).

const THUNDERHEAD = `
c|Lightning Kite|{1}{R}|Creature — Elemental Bird|Flying, haste|1/1|Children on the cliffs fly them once.
c|Lightning Tithe|{R}|Instant|~ deals 3 damage to any target.||The sky collects from the tallest first.
u|Lightning Ferry|{2}{U}{R}|Artifact — Vehicle|Flying, haste¶Crew 2 (Tap creatures you control with total power 2 or more to make this an artifact creature this turn.)|4/3
r|Bottled Lightning|{2}|Artifact|{T}: Put a charge counter on ~.¶{R}, Sacrifice ~: It deals damage to any target equal to the number of charge counters on it.
m|Ysolde, Lightning Regent|{2}{R}{R}|Legendary Planeswalker — Ysolde|+1: Add {R}{R}.¶0: Create a 1/1 red Spark creature token with haste.¶−3: ~ deals 4 damage to target creature.¶−8: You get an emblem with "Your instants deal double damage."|4
u|Stormglass Adept|{1}{U}|Creature — Human Wizard|Flash¶Whenever you cast a spell named Lightning Tithe, draw a card.|1/3
c|Goblin Weathervane|{R}|Creature — Goblin Scout|Haste¶~ attacks each combat if able.|2/1|He points wherever the trouble is.
u|Goblin Kite-Wright|{2}{R}|Creature — Goblin Artificer|{R}, {T}: Another target Goblin gains flying until end of turn.|2/2
r|Grub, Goblin Admiral|{2}{R}{R}|Legendary Creature — Goblin Pirate|Menace¶Other Goblins you control get +1/+1.|3/3
c|Cliffside Ox|{3}{W}|Creature — Ox||2/5|It has never hurried, and has never been late.
c|Bellringer's Vow|{1}{W}|Enchantment — Aura|Enchant creature¶Enchanted creature gets +1/+2 and has vigilance.
u|Belfry Sentinel|{2}{W}|Creature — Gargoyle|Defender, flying|2/4
r|Clear the Skies|{2}{W}{W}|Sorcery|Destroy all creatures. Each player gains 2 life.
m|Seraph of the Last Bell|{3}{W}{W}|Creature — Angel|Flying, first strike, lifelink|4/4
c|Second Thoughts at Sea|{U}{U}|Instant|Counter target spell unless its controller pays {3}.
c|Read the Clouds|{U}|Sorcery|Scry 2, then draw a card.
u|Æther Skiff|{3}|Artifact — Vehicle|Flying¶Crew 1|2/3
r|Séance at Dùnmarrow|{X}{B}{B}|Sorcery|Return up to X creature cards from your graveyard to your hand.
c|Gutter Leech|{B}|Creature — Leech|Deathtouch|1/1
u|Unpaid Debts|{1}{B}|Instant|Destroy target creature. You lose 2 life.
r|Barrowgloam|{1}{G}|Creature — Spirit Beast|~'s power is the number of lands in all graveyards, and its toughness is that number plus 1.|*/1+*
c|Mossback Tortoise|{2}{G}|Creature — Turtle|Reach, hexproof|1/4
c|Dewdrop Forager|{G}|Creature — Elf Druid|{T}: Add {G}.|0/1
m|The Walking Orchard|{5}{G}{G}|Legendary Creature — Treefolk|Trample, reach¶Landfall — Whenever a land you control enters, create a Pear token.|8/8
r|Brakka, Hill Thunder|{2}{R}{G}|Legendary Creature — Giant Warrior|Trample, haste|5/4
u|Copper Rod|{1}|Artifact — Equipment|Equipped creature gets +2/+0.¶Equip {2}
r|Skyhook, the First Anchor|{3}|Legendary Artifact — Equipment|Equipped creature has flying and ward {2}.¶Equip {3}
c|Tin Heron|{3}|Artifact Creature — Bird Construct|Flying|2/1
u|Tuning Fork|{0}|Artifact|{T}, Sacrifice ~: Add {C}{C}.
u|Circle of Shelter: Storms|{1}{W}|Enchantment|{1}: Prevent the next 2 damage that a red source would deal to you this turn.
c|Teeming Starlings|{1}{W}|Creature — Bird|Flying¶A deck can have any number of cards named ~.|1/1
c|Five Ferrymen|{2}{U}|Creature — Human Sailor|~ gets +1/+1 for each other Sailor you control.¶A deck can have up to five cards named ~.|1/2
r saga|The Drowning of Carrow|{2}{U}|Enchantment — Saga|I, II — Each player mills three cards.¶III — Return all creatures to their owners' hands.
u class|Cartographer Class|{G}|Enchantment — Class|When ~ enters, scry 1.¶{1}{G}: Level 2¶You may play an additional land each turn.¶{3}{G}: Level 3¶Lands you control have "{T}: Add {G}{G}."
u case|Case of the Missing Tide|{1}{U}|Enchantment — Case|When ~ enters, draw a card.¶To solve — You control five or more lands.¶Solved — Your spells cost {1} less to cast.
u split|Ebb|{1}{U}|Instant|Return target creature to its owner's hand.
//|Surge|{2}{R}|Instant|Creatures you control get +2/+0 until end of turn.
r split|Sow|{G}|Sorcery|Put a +1/+1 counter on target creature.
//|Harvest|{3}{B}|Sorcery|Aftermath (Cast this half only from your graveyard, then exile it.)¶Draw a card for each creature you control with a counter on it.
u split|Lamp Room|{1}{W}|Enchantment — Room|When you unlock this door, you gain 3 life.
//|Flooded Cellar|{3}{B}|Enchantment — Room|When you unlock this door, each opponent discards two cards.
u adventure|Homesick Giant|{4}{G}|Creature — Giant|Vigilance|5/5
//|Long Stride|{1}{G}|Sorcery — Adventure|Search your library for a basic land card, put it into your hand, then shuffle.
u prepare|Diligent Stormcaller|{2}{R}|Creature — Human Wizard|~ enters prepared.|2/3
//|Lightning Tithe|{R}|Instant|~ deals 3 damage to any target.
r transform|Lighthouse Keeper|{1}{U}|Creature — Human|At the beginning of your upkeep, if you have no cards in hand, transform ~.|1/2|He has not come down in years.
//|Thing in the Lantern||Creature — Horror|Flying, ward {1}|4/4|Something has.
m transform|Orrin, Page of Gales|{1}{W}|Legendary Creature — Human Knight|Whenever ~ attacks alone, exile him, then return him transformed.|2/2
//|Orrin, Gale Marshal||Legendary Planeswalker — Orrin|+1: Creatures you control get +1/+0 until end of turn.¶−X: Tap X target creatures.|3
u modal_dfc|Sudden Thaw|{2}{G}|Instant|Untap up to three lands. You gain 3 life.
//|Meltwater Meadow||Land|~ enters tapped.¶{T}: Add {G}.
r transform|Siege of Highmoor|{3}{R}|Battle — Siege|When ~ enters, it deals 4 damage to target creature.|5
//|Highmoor Colossus||Creature — Giant|Trample|6/6
r meld|Upper Bell|{2}|Artifact|{4}, {T}: If you own and control ~ and Lower Bell, exile them and meld them into The Great Carillon.
u meld|Lower Bell|{3}|Artifact|{T}: Add {C}.¶(Melds with Upper Bell.)
r meld|The Great Carillon||Legendary Artifact Creature — Construct|Indestructible, vigilance|9/9
`;

const MIREWOOD = `
u flip|Marsh Novice|{B}|Creature — Rat Monk|Whenever a creature dies, flip ~.|1/1
//|Sedge, Voice of the Mire||Legendary Creature — Rat Shaman|Deathtouch, menace|3/3
u leveler|Reed Duelist|{W}|Creature — Frog Knight|Level up {2}¶LEVEL 1-3¶2/2¶First strike¶LEVEL 4+¶4/4¶Double strike|1/1
r mutate|Antlered Eel|{3}{U}|Creature — Fish Elk|Mutate {1}{G/U}{G/U}¶Whenever this creature mutates, draw a card.|3/4
u prototype|Peat Engine|{7}|Artifact Creature — Construct|Prototype {1}{B}{B} — 2/2¶Lifelink|6/6
r battle|Raid on Heron Bridge|{2}{B}|Battle — Siege|When ~ enters, each opponent sacrifices a creature.|4
c|Bog Lantern|{1}|Artifact|{1}, {T}: Add one mana of any color.¶Cycling {2}
c|Sink Without Trace|{3}{B}|Instant|Exile target creature.||The marsh keeps no records.
u|Wisp Procession|{2}{W}|Sorcery|Create two 1/1 white Spirit creature tokens with flying.¶Flashback {4}{W}
r|Rotwater Hydra|{X}{G}{G}|Creature — Hydra|Trample¶~ enters with X +1/+1 counters on it.|0/0
c|Newt Uprising|{1}{G}|Kindred Sorcery — Salamander|Create two 1/1 green Salamander creature tokens.
u|Stilt Walker|{2}{U}|Creature — Merfolk Rogue|{1}{U}, {Q}: ~ can't be blocked this turn.|2/2
r|Will-o'-the-Fen|{B}{B}|Creature — Spirit|Flying, protection from white|2/1
m|Mother Tadpole|{1}{B}{G}{U}|Legendary Creature — Frog Wizard|Deathtouch¶Whenever another creature you control dies, draw a card.|3/4
u|Heron's Patience|{G}{W}|Instant|Kicker {2}¶Target creature gets +2/+2 until end of turn. If this spell was kicked, draw a card.
r|Hollow Between Worlds|{4}{C}{C}|Creature — Eldrazi|Trample¶{C}: ~ gets +1/-1 until end of turn.|6/6
u|Dynamo Beetle|{1}{G}|Creature — Insect|When ~ enters, you get {E}{E}.¶Pay {E}{E}{E}: Put a +1/+1 counter on ~.|2/2
m|Season of Reeds|{3}{G}{G}|Sorcery|Choose up to five {P} worth of modes.¶{P} — You gain 2 life.¶{P}{P} — Draw a card.¶{P}{P}{P} — Destroy target artifact.
r|Rime Stag|{2}{S}|Snow Creature — Elk|{S}: ~ gains vigilance until end of turn.|3/3
c|Withered Scarecrow|{1}|Artifact Creature — Scarecrow|Defender¶{2}: ~ gets +2/+0 until end of turn.|-1/3
r|Distant Rumble||Sorcery|Suspend 3—{R}¶~ deals 5 damage to each creature.
r|Orchard Dryad||Land Creature — Forest Dryad|({T}: Add {G}.)|1/1
u|Sunken Causeway||Land|{T}: Add {C}.¶{2}, {T}, Sacrifice ~: Destroy target nonbasic land.
m|Vessel of Two Minds|{2}{G}{G/U/P}{U}|Legendary Planeswalker — Vessel|+1: Tap up to one target creature.¶−4: Draw three cards.|5
r|Grafted Idol|{3}{C/P}|Artifact|Spells with {H} in their cost cost {1} less to cast.
`;

const COMMANDERS = `
m|Queen Amaranth, All Weathers|{W}{U}{B}{R}{G}|Legendary Creature — Elemental Noble|Flying, vigilance, trample|6/6
m|Pell, Who Rows|{1}{U}|Legendary Creature — Otter Sailor|Whenever ~ attacks, scry 1.¶Partner (You can have two commanders if both have partner.)|1/3
m|Mell, Who Steers|{2}{R}|Legendary Creature — Otter Pirate|First strike¶Partner (You can have two commanders if both have partner.)|3/2
r|The Clockmaker|{2}{W}{U}|Legendary Creature — Time Lord Artificer|At the beginning of your end step, untap each artifact you control.|2/4
r|Tollkeeper Brann|{2}{W}|Legendary Creature — Dwarf Advisor|{B}, {T}: Each opponent loses 1 life.|2/3
u|Sundial Ring|{1}|Artifact|{T}: Add {C}{C}. Activate only during your turn.
c|Admiral's Tower||Land|{T}: Add one mana of any color in your commander's color identity.
s|Gift of the Founders|{3}{W}|Enchantment|At the beginning of your upkeep, each player draws a card.
b|Pearl of the First Tide|{0}|Artifact|{T}: Add {U}.
r|The Unabridged and Entirely Accurate Chronicle of the Seventh Harbour War|{4}{U}{U}|Legendary Artifact — Book|{T}: Draw two cards, then discard a card.
`;

const ODDITIES = `
c|Half-Hearted Squire|{HW}|Creature — Human Knight|{HR}: ~ gets +½/+0 until end of turn.¶{½}: You gain ½ life.|.5/.5
m|Very Large Number|{1000000}|Artifact|{100}: Add {∞}.
r|Alphabet Soup|{X}{Y}{Z}{R}|Sorcery|~ deals X damage to one target, Y to another and Z to a third.
u|Shrugging Sphinx|{3}{U}|Creature — Sphinx|Flying¶When ~ enters, you get {TK}{TK} and {A}.|?/∞
r|Square Dancer|{2}{G}|Creature — Elf Performer|{L}, {D}: Put a +1/+1 counter on ~.|*²/*²
c host|Eager Duckling|{1}{W}|Host Creature — Bird|When this creature enters, you gain 2 life.|1/1
u augment|Half-Walrus, Half-||Creature — Walrus|Whenever you draw a card,¶Augment {2}{U}|+1/+3
`;

const VOYAGES = `
c planar|The Salt Stair||Plane — Carrow|Creatures have haste.¶Whenever you roll {CHAOS}, draw a card.
c planar|Slack Water||Phenomenon|When you encounter ~, untap all permanents. Then act as if you had rolled {PW}.
c scheme|All Harbours Are Mine||Scheme|When you set this scheme in motion, untap all lands you control.
s vanguard|The Harbourmaster||Vanguard|Your maximum hand size is nine.
`;

const TOKENS = `
c token|Spark||Token Creature — Elemental|Haste|1/1
c token|Pear||Token Artifact — Food|{2}, {T}, Sacrifice this token: You gain 3 life.
c token|Tin Heron||Token Artifact Creature — Bird Construct|Flying|2/1
c emblem|Ysolde, Lightning Regent Emblem||Emblem — Ysolde|Your instants deal double damage.
c double_faced_token|High Tide Marker||Token|Islands are flooded.
//|Low Tide Marker||Token|Islands are dry.
c|Thunderhead Checklist||Card|(Mark the double-faced card that this stands for.)
c art_series|Lightning Kite||Card|
//|Lightning Kite||Card|
c front_card|Storm Chasers||Card|(Theme color: {R})
`;

const DIGITAL = `
r|Echoing Cartographer|{1}{U}|Creature — Bird Scout|Flying¶When ~ enters, a card in your hand perpetually costs {1} less.|1/2
u|A-Gutter Leech|{B}|Creature — Leech|Deathtouch, lifelink|1/1
`;

/** By the code of the set that first printed them. */
export const WRITTEN_CARDS = {
  zth: THUNDERHEAD,
  zmw: MIREWOOD,
  zcm: COMMANDERS,
  zun: ODDITIES,
  zvo: VOYAGES,
  tzth: TOKENS,
  yzth: DIGITAL,
};

export const SAMPLE_RULINGS: Record<string, string[]> = {
  'Lightning Tithe': ['“Any target” means a creature, player, planeswalker or battle.'],
  'Lightning Kite': [
    'Lightning Kite can attack on the turn it enters.',
    'A creature with reach can block it.',
  ],
  'Bottled Lightning': [
    'You can pay {R} and sacrifice it while it is tapped.',
    'Count the charge counters that it had when it left the battlefield.',
  ],
  'Ysolde, Lightning Regent': ['Her first ability adds {R}{R} only when it resolves.'],
  'Lighthouse Keeper // Thing in the Lantern': [
    'Your hand must be empty both when the ability triggers and when it resolves.',
    'Thing in the Lantern has no way to transform back.',
  ],
  'Ebb // Surge': ['You cast one half. Anywhere but on the stack, its mana value is 5.'],
  Barrowgloam: ['Its ability works in every zone.'],
  'Five Ferrymen': ['The limit of five also applies in formats that allow one copy of a card.'],
};
