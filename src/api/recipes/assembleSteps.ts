import { hasWords } from './plainText';

const MAX_STEP_LENGTH = 400;
const SENTENCE_BOUNDARY =
  /(?<=[.!?][)"”’]?)(?<!\b(?:tsp|tbsp?|oz|lbs?|approx|e\.g|i\.e|no|hr|pkg|qt|fl)\.) /i;
const CLAUSE_BOUNDARY = /(?<=[;,]) /;

export interface Paragraph {
  text: string;
  isHeading: boolean;
}

/** Splits `text` into parts of similar length. Only a sentence that is itself too long is split at clauses. */
function splitLongStep(text: string): string[] {
  if (text.length <= MAX_STEP_LENGTH) return [text];
  const targetLength = text.length / Math.ceil(text.length / MAX_STEP_LENGTH);
  const segments = text
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) =>
      sentence.length > MAX_STEP_LENGTH ? sentence.split(CLAUSE_BOUNDARY) : [sentence],
    );
  const parts: string[] = [];
  for (const segment of segments) {
    const part = parts.at(-1) ?? '';
    const hasCapacity = part.length < targetLength && part.length + segment.length < MAX_STEP_LENGTH;
    if (part && (hasCapacity || !hasWords(segment))) parts.splice(-1, 1, `${part} ${segment}`);
    else parts.push(segment);
  }
  return parts;
}

/** Prefixes each heading to the paragraph after it, and splits long paragraphs. */
export function assembleSteps(paragraphs: readonly Paragraph[]): string[] {
  const steps: string[] = [];
  let headings: string[] = [];
  for (const { text, isHeading } of paragraphs) {
    if (isHeading) {
      headings.push(text.replace(/ ?[:.]$/, ''));
    } else {
      steps.push([...headings, text].join(': '));
      headings = [];
    }
  }
  return steps.flatMap(splitLongStep);
}
