import { INTEREST_TAGS, type InterestTag } from '@farhail/protocol';
import { stem } from 'porter2';
import { isOneTypoApart } from './typoMatching';

/**
 * Everyday English words for each interest. They are compared by stem, so "hiker" covers "hikers"
 * and the tag "hiking" covers "hike". Phrases are written without their spaces.
 */
const SYNONYMS: Record<InterestTag, string> = {
  hiking: 'hiker walk walker hillwalking ramble rambler trek trekker trail backpacking outdoors',
  driving: 'driver car motorist motoring roadtrip carpool commute commuter auto',
  travel: 'traveller traveler travelling trip tour tourist tourism holiday vacation backpacker',
  taxi: 'cab cabbie cabby minicab uber rideshare chauffeur privatehire driver',
  logistics: 'freight cargo shipping warehouse fleet dispatch dispatcher haulage supplychain',
  property: 'landlord tenant housing realestate realtor caretaker janitor maintenance apartment',
  catering: 'caterer restaurant chef kitchen waiter hospitality food',
  family: 'parent mum mom dad mother father kid child children baby toddler grandparent',
  camping: 'camper campsite campervan caravan tent rv vanlife glamping bushcraft outdoors',
  cycling: 'cyclist bike bicycle mtb mountainbike ebike bikeride biker',
  running: 'runner jog jogger marathon parkrun 5k 10k',
  climbing: 'climber boulder boulderer mountaineer rockclimbing alpinism crag',
  fishing: 'fisherman fishermen fisher angler angling flyfishing carp',
  boating: 'boater sail sailor yacht kayak canoe paddle rowing marina narrowboat',
  skiing: 'skier snowboard snowboarder snow slopes wintersports',
  motorcycles: 'motorcyclist motorbike moto biker scooter moped',
  offroad: 'offroader 4x4 4wd jeep overland overlander atv quad greenlane',
  trucking: 'trucker lorry hgv haulier haulage semi longhaul driver',
  delivery: 'deliver courier parcel postal postman takeaway driver',
  construction: 'build builder contractor tradesman tradie plumber electrician carpenter diy',
  security: 'guard bouncer doorman doormen patrol bodyguard steward',
  farming: 'farmer agriculture tractor livestock cattle sheep crop harvest ranch rancher',
  events: 'festival party wedding conference concert gig nightlife',
  business: 'entrepreneur startup founder company networking office freelance freelancer',
  government: 'council civic municipal politics publicsector civilservice',
  volunteering: 'voluntary charity nonprofit ngo fundraising',
  sports: 'football soccer rugby cricket tennis basketball baseball hockey golf volleyball athlete',
  music: 'musician band sing singer song choir guitar piano drummer dj jazz concert',
  gaming: 'gamer videogame boardgame esports xbox playstation nintendo chess rpg',
  languages: 'polyglot linguist bilingual tandem esl translation',
  walking: 'walker stroll ramble rambler',
  photography: 'photo photograph photographer camera picture',
  books: 'read reader novel literature library poetry writing writer author',
  pets: 'dog cat puppy kitten rabbit animal vet',
  cooking: 'cookery recipe bake baker food foodie cuisine bbq barbecue chef',
  gardening: 'gardener allotment plant flower vegetable horticulture',
  swimming: 'swimmer pool lido dive diver openwater',
  wildlife: 'nature bird birder birdwatching birdwatcher conservation animal',
  films: 'movie cinema filmmaker tv television',
  crafts: 'crafter knit knitter sew crochet quilt pottery woodwork handmade diy',
  fitness: 'gym workout exercise yoga pilates weightlifting crossfit bodybuilding',
  technology: 'tech code coder programming programmer developer software computer electronics',
  art: 'artist paint painter draw sketch illustration gallery museum',
  dancing: 'dancer salsa ballet tango ballroom',
  radio: 'hamradio amateurradio cb walkietalkie podcast',
};

/** Tag names come first, so that "walking" lists its own tag before hiking. */
const INTEREST_WORDS = [
  ...INTEREST_TAGS.map((tag) => ({ tag, word: tag })),
  ...INTEREST_TAGS.flatMap((tag) => SYNONYMS[tag].split(' ').map((word) => ({ tag, word }))),
];

const TAGS_BY_STEM = new Map<string, Set<InterestTag>>();
for (const { tag, word } of INTEREST_WORDS) {
  const wordStem = stem(word);
  TAGS_BY_STEM.set(wordStem, new Set(TAGS_BY_STEM.get(wordStem)).add(tag));
}

/** Shorter input must match the start of a tag's name. */
const MIN_SUBSTRING_LENGTH = 3;
/** Shorter synonyms are one typo away from many unrelated words. */
const MIN_MISTYPED_SYNONYM_LENGTH = 7;

/** Returns the interests that the folded `word` is a form or a synonym of. */
export function findTagsByWord(word: string): InterestTag[] {
  return [...(TAGS_BY_STEM.get(stem(word)) ?? [])];
}

/** Returns the tags whose name contains `text`, for a word that is still being typed. */
export function findTagsBySubstring(text: string): InterestTag[] {
  return INTEREST_TAGS.filter((tag) =>
    text.length < MIN_SUBSTRING_LENGTH ? tag.startsWith(text) : tag.includes(text),
  );
}

/** Returns the interests with a word that is one typo away from `typedWord`. */
export function findTagsByTypo(typedWord: string): InterestTag[] {
  if (findTagsByWord(typedWord).length) return [];
  const candidates = INTEREST_WORDS.filter(
    ({ tag, word }) =>
      Math.abs(word.length - typedWord.length) <= 1 &&
      (word === tag || word.length >= MIN_MISTYPED_SYNONYM_LENGTH),
  );
  const matches = candidates.filter(({ word }) => isOneTypoApart(word, typedWord));
  return [...new Set(matches.map(({ tag }) => tag))];
}
