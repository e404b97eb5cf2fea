// Reads `{ language, sources }` as JSON from stdin, and prints the line numbers of each source's syntax errors.
const { readFileSync } = require('node:fs');
const { Language, Parser } = require('web-tree-sitter');

function listErrorLines(node) {
  if (!node.hasError) return [];
  const nestedLines = node.children.flatMap(listErrorLines);
  return nestedLines.length > 0 ? nestedLines : [node.startPosition.row + 1];
}

async function printErrorLines({ language, sources }) {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`)),
  );
  process.stdout.write(
    JSON.stringify(sources.map((source) => listErrorLines(parser.parse(source).rootNode))),
  );
}

printErrorLines(JSON.parse(readFileSync(0, 'utf8')));
