const MAX_NESTING_DEPTH = 6;
const HIDDEN_ELEMENTS =
  /<!--[^]*?(?:-->|$)|<ref\b[^<>]*\/>|<(ref|gallery)\b[^<>]*>(?:(?!<\1)[^]){0,3000}?<\/\1>|__[A-Z]+__/gi;
const RANGE_ARGUMENT = /^(?:[-–x×]|to|and|or|by)$/;

/** Replaces the innermost matches of `pattern` first. */
function replaceNested(
  text: string,
  pattern: RegExp,
  renderBody: (body: string, startsLine: boolean) => string,
): string {
  let result = text;
  for (let depth = 0; depth < MAX_NESTING_DEPTH; depth += 1) {
    result = result.replace(pattern, (_match, body: string, index: number, source: string) =>
      renderBody(body, index === 0 || source[index - 1] === '\n'),
    );
  }
  return result;
}

function renderLink(body: string): string {
  if (/^\s*(?:file|image|category) ?:|^[a-z]{2}:[^|]*$/i.test(body)) return '';
  const [target = '', label = ''] = body.split('|');
  return label || target.replace(/^:?(?:\w+:)+/, '');
}

function renderConversion(values: string[]): string {
  const amountLength = RANGE_ARGUMENT.test(values[1] ?? '') ? 3 : 1;
  const unit = (values[amountLength] ?? '').replace(/^(?:US|imp)/, '').replace(/^[CF]$/, '°$&');
  return `${values.slice(0, amountLength).join(' ').replace('+', ' ')} ${unit}`;
}

function renderFraction(values: string[]): string {
  const [denominator = '', numerator = '1', whole = ''] = [...values].reverse();
  // The space separates the fraction from a whole number before the template.
  return `${whole} ${numerator}/${denominator}`;
}

function renderTemplate(body: string, startsLine: boolean): string {
  const [name = '', ...parameters] = body.split('|').map((part) => part.trim().replace(/^\d=/, ''));
  const values = parameters.filter((parameter) => parameter !== '' && !parameter.includes('='));
  switch (name.toLowerCase()) {
    case 'convert':
    case 'cvt':
      return renderConversion(values);
    case 'frac':
    case 'sfrac':
      return renderFraction(values);
    case 'cb':
    case 'w':
    case 'lang':
      return values.at(-1) ?? '';
    default:
      // At the start of a line it is a banner or infobox. Elsewhere its arguments are part of a sentence.
      return startsLine ? '' : values.join(' ');
  }
}

/** Removes comments, references, images and emphasis, and replaces links with their labels. */
export function renderLinks(wikitext: string): string {
  return replaceNested(
    wikitext.replace(HIDDEN_ELEMENTS, ''),
    /\[\[((?:[^[\]]|\[[^[\]]*\])*)\]\]/g,
    renderLink,
  )
    .replace(/\[https?:[^\s[\]]*(?: ([^[\]]*))?\]/g, '$1')
    .replace(/'{2,}|\[\[|\]\]/g, '');
}

/** Replaces templates with their visible text. `text` is the result of `renderLinks`. */
export function renderTemplates(text: string): string {
  return replaceNested(text, /\{\{([^{}]*)\}\}/g, renderTemplate).replace(/\{\{|\}\}/g, '');
}
