import type { Category, GarmentType } from '../wardrobe/vocabulary.js';

type TypeKeywords = readonly [type: GarmentType, keywords: string];

// The first match wins, so a specific keyword precedes any general one that it contains.
const KEYWORDS_BY_CATEGORY: Record<Category, readonly TypeKeywords[]> = {
  top: [
    ['hoodie', 'hoodie|hoody|hooded|sweatshirt|fleece'],
    ['sportsTop', 'sport|running|gym|training|workout|yoga|rash guard'],
    ['sweater', 'sweater|jumper|pullover|knit|turtleneck|roll neck|cardigan|cashmere'],
    ['tankTop', 'tank|cami|camisole|singlet|vest|halter|crop top'],
    ['polo', 'polo'],
    ['blouse', 'blouse|tunic'],
    ['longSleeve', 'long ?sleeved? (t shirt|tee|top)|longsleeve|henley|breton'],
    ['tShirt', 't ?shirt|tee'],
    ['shirt', 'shirt|oxford|button (down|up)|flannel'],
    ['longSleeve', 'long sleeved?'],
  ],
  bottom: [
    ['shorts', 'shorts|bermuda|cut ?off'],
    ['skirt', '(mini)?skirt|skort|kilt'],
    ['leggings', 'legging|jegging|tights|yoga pant'],
    ['joggers', 'jogger|sweat ?pant|track ?(pant|suit|bottom)'],
    ['jeans', 'jean|denim'],
    ['trousers', 'trouser|pant|chino|slack|culotte|cord|corduroy|khaki|cargo'],
    ['shorts', 'short'],
  ],
  dress: [
    ['jumpsuit', 'jumpsuit|playsuit|romper|overall|dungaree'],
    ['eveningDress', 'evening|gown|cocktail|prom|sequin|sequined'],
    ['knitDress', 'knit|knitted|sweater|jumper|wool'],
    ['summerDress', 'summer|sun ?dress|beach|linen'],
    ['dress', 'dress'],
  ],
  outerwear: [
    ['vest', 'vest|gilet|waistcoat'],
    ['puffer', 'puffer|down|parka|padded|ski'],
    ['raincoat', 'rain ?(coat|jacket)?|trench|anorak|windbreaker|mac|waterproof'],
    ['blazer', 'blazer|suit|tuxedo|sports? coat'],
    ['cardigan', 'cardigan|cardi|shrug'],
    ['hoodie', 'hoodie|hoody'],
    ['coat', '(over|pea|top)?coat|winter|shearling'],
    ['jacket', 'jacket|bomber|biker|shacket|fleece'],
  ],
  shoes: [
    ['boots', 'boot|bootie|chelsea|wellie'],
    ['sneakers', 'sneaker|trainer|runner|running|tennis|converse|high top'],
    ['sandals', 'sandal|flip flop|slide|espadrille'],
    ['heels', 'heel|heeled|pump|stiletto|wedge|slingback'],
    ['loafers', 'loafer|moccasin|boat shoe'],
    ['dressShoes', 'oxford|derby|derbies|brogue|dress shoe|monk'],
    ['flats', 'flat|ballet|ballerina|mule'],
  ],
  bag: [
    ['backpack', 'backpack|rucksack|daypack'],
    ['clutch', 'clutch|evening'],
    ['tote', 'tote|shopper'],
    ['handbag', 'handbag|purse|crossbody|satchel|bag'],
  ],
  accessory: [
    ['beanie', 'beanie|toque|(wool|knit|winter|bobble) (hat|cap)'],
    ['hat', 'hat|cap|fedora|panama|visor'],
    ['scarf', 'scarf|scarves|shawl|snood'],
    ['gloves', 'glove|mitten'],
    ['belt', 'belt'],
    ['tie', '(neck|bow)?tie'],
    ['sunglasses', 'sunglasses|shades|aviator'],
    ['watch', 'watch'],
    ['jewelry', 'necklace|earring|bracelet|ring|pendant|brooch|hoop|pearl|jewelry|jewellery'],
  ],
  other: [
    ['swimwear', 'swim|swimsuit|bikini|trunks'],
    ['sleepwear', 'pajama|pyjama|nightgown|robe'],
    ['underwear', 'bra|brief|boxer|underwear'],
    ['socks', 'sock|tights'],
  ],
};

/** Matches any of `keywords` as a whole word, singular or plural, in `normalizeText` output. */
export function createKeywordPattern(keywords: string): RegExp {
  return new RegExp(`\\b(${keywords})s?\\b`);
}

/** Lower case, without accents, with one space between words. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

const TYPE_PATTERNS = Object.entries(KEYWORDS_BY_CATEGORY).flatMap(([category, entries]) =>
  entries.map(([type, keywords]) => ({ category, type, pattern: createKeywordPattern(keywords) })),
);

export function inferGarmentType(name: string, category: Category): GarmentType | null {
  const text = normalizeText(name);
  const match = TYPE_PATTERNS.find(
    (entry) => entry.category === category && entry.pattern.test(text),
  );
  return match?.type ?? null;
}
