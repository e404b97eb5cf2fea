/** Nouns that can follow another noun, as in "garlic clove", or precede one, as in "clove garlic". */
const PORTION_NOUNS =
  'bag bottle breast bulb bunch can clove cube dash fillet handful head jar leaf packet pinch rasher sheet slice sprig stalk steak thigh tin yolk';
/** Nouns that are counted only at the end of their phrase: "1 lemon", but not "1 lemon zest". */
const FOOD_NOUNS =
  'apple aubergine avocado banana carrot chilli courgette cucumber egg leek lemon lime mushroom onion orange peach pear pepper potato sausage shallot tomato tortilla';
const ADJECTIVES =
  'bell brown chopped fresh green large medium red ripe small spring sweet white whole yellow';

function getPlural(noun: string): string {
  return noun === 'leaf' ? 'leaves' : noun + (/(?:[cs]h|to|i)$/.test(noun) ? 'es' : 's');
}

function listForms(nouns: string): string[][] {
  return nouns.split(' ').map((noun) => [noun, getPlural(noun)]);
}

const NOUN_FORMS = listForms(`${PORTION_NOUNS} ${FOOD_NOUNS}`);
const MODIFIERS = ` (?:(?:${ADJECTIVES.replaceAll(' ', '|')}) ){0,3}`;
const NOUN_PATTERNS = [
  new RegExp(
    String.raw`^(${MODIFIERS}(?:[a-z]+ )??)(${listForms(PORTION_NOUNS).flat().join('|')})\b(?! fillet| steak)`,
    'i',
  ),
  new RegExp(String.raw`^(${MODIFIERS})(${listForms(FOOD_NOUNS).flat().join('|')})(?=$|,| \()`, 'i'),
];

/** Makes the noun that starts `text`, the part of a line after its count, agree with `count`. Unknown nouns stay. */
export function inflectNoun(text: string, count: number): string {
  const pattern = NOUN_PATTERNS.find((candidate) => candidate.test(text));
  if (!pattern) return text;

  return text.replace(pattern, (_match, modifiers: string, noun: string) => {
    const form = NOUN_FORMS.find((forms) => forms.includes(noun.toLowerCase()))?.[count > 1 ? 1 : 0] ?? noun;
    return modifiers + noun.charAt(0) + form.slice(1);
  });
}
