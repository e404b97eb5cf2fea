import { assembleSteps } from './assembleSteps';
import { convertToPlainText, hasWords } from './plainText';
import { renderLinks, renderTemplates } from './wikiMarkup';
import { convertTablesToLists } from './wikiTables';
import type { Ingredient, RecipeContent } from '../../lib/recipes/recipe';

/** A longer page is not treated as a recipe, which bounds parsing time. */
const MAX_DOCUMENT_LENGTH = 100_000;

const SECTION_NAMES = ['other', 'ingredients', 'steps'] as const;
type SectionName = (typeof SECTION_NAMES)[number];

const SECTION_PATTERNS: Record<SectionName, RegExp> = {
  other: /^(?:notes?|tips|references|see also|external links|(?:special )?equipment)\b/i,
  ingredients: /^ingredients?\b|^(?:\S+ )?ingredients:?$/i,
  steps: /^(?:procedures?|preparation|directions|instructions|methods?|steps)\b/i,
};
const HELP_PAGE_PATTERN = /\{\{cookbook help page/i;
const STEP_NUMBER = /^(?:step ?\d{1,2}\b ?[-–:.]?|\d{1,2}[.)] ) ?/i;

interface WikiLine {
  kind: 'heading' | 'listItem' | 'prose';
  text: string;
}

function groupLinesBySection(text: string): Record<SectionName, WikiLine[]> {
  const sections: Record<SectionName, WikiLine[]> = { other: [], ingredients: [], steps: [] };
  let section: { name: SectionName; level: number } = { name: 'other', level: 0 };
  let parent = section;
  for (const line of text.split(/\n+/)) {
    const marker = /^(?:=+|[*#:;]*)/.exec(line.trim())?.[0] ?? '';
    const content = convertToPlainText(
      line
        .trim()
        .slice(marker.length)
        .replace(/={1,6}$/, ''),
    );
    if (!marker.startsWith('=')) {
      const kind = /[*#]/.test(marker) ? 'listItem' : marker === ';' ? 'heading' : 'prose';
      if (hasWords(content)) sections[section.name].push({ kind, text: content });
      continue;
    }

    const level = marker.length;
    if (level <= section.level) section = level > parent.level ? parent : { name: 'other', level: 0 };
    const name = SECTION_NAMES.find((candidate) => SECTION_PATTERNS[candidate].test(content));
    // Within the steps, "Dry ingredients" is a stage of the method.
    const isStage = section.name === 'steps' && name === 'ingredients' && !/^ingredient/i.test(content);
    if (name && name !== section.name && !isStage) [parent, section] = [section, { name, level }];
    else sections[section.name].push({ kind: 'heading', text: content });
  }
  return sections;
}

/** A line that introduces list items is their group. Every other line is an ingredient. */
function readIngredients(lines: WikiLine[]): Ingredient[] {
  let heading = '';
  let label = '';
  return lines.flatMap(({ kind, text }, index) => {
    const isLabel = kind === 'prose' || (text.endsWith(':') && !/[\d¼-¾]/.test(text));
    if (kind === 'heading' || (isLabel && lines[index + 1]?.kind === 'listItem')) {
      const title = text.replace(/:$/, '');
      [heading, label] = kind === 'heading' ? [title, ''] : [heading, title];
      return [];
    }
    const group = [heading, label].filter(Boolean).join(': ');
    return [group ? { text, group } : { text }];
  });
}

function readSteps(lines: WikiLine[]): string[] {
  const paragraphs = lines.map(({ kind, text }, index) => {
    const nextKind = lines[index + 1]?.kind;
    const isLabel =
      text.endsWith(':') || (kind === 'prose' && nextKind === 'listItem' && !/[.!?)]$/.test(text));
    return {
      text: text.replace(STEP_NUMBER, ''),
      isHeading: kind === 'heading' || (isLabel && nextKind !== undefined),
    };
  });
  return assembleSteps(paragraphs.filter(({ text }) => text !== ''));
}

function readSummaryField(text: string, key: string): string | undefined {
  const value = new RegExp(String.raw`\| *${key} *=((?:[^|{}\n]|\{\{[^{}]*\}\})*)`, 'i').exec(text)?.[1];
  return convertToPlainText(renderTemplates(value ?? '')) || undefined;
}

/** Parses a Wikibooks Cookbook page. Returns null unless it is a recipe with ingredients and steps. */
export function parseCookbookWikitext(wikitext: string): RecipeContent | null {
  if (wikitext.length > MAX_DOCUMENT_LENGTH || HELP_PAGE_PATTERN.test(wikitext)) return null;
  const text = renderLinks(wikitext.replace(/\r\n?/g, '\n'));
  const sections = groupLinesBySection(convertTablesToLists(renderTemplates(text)));
  const ingredients = readIngredients(sections.ingredients);
  const steps = readSteps(sections.steps);
  if (ingredients.length === 0 || steps.length === 0) return null;
  return {
    ingredients,
    steps,
    servings: readSummaryField(text, 'servings'),
    totalTime: readSummaryField(text, 'time'),
  };
}
