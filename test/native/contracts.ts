import ts from 'typescript';

function formatSignature(name, parameterCount, isAsync) {
  return `${isAsync ? 'async ' : ''}${name}/${parameterCount}`;
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** Reads the names that Swift or Kotlin `sources` export through the Expo Modules DSL. */
export function readNativeContract(sources) {
  const text = sources.join('\n').replace(/^\s*\/\/.*$/gm, '');
  const functionPattern = /\b(Async)?Function\("(\w+)"\)[^{\n]*\{(?:(.*?)(?:\bin\b|->))?/g;
  return {
    names: listMatches(text, /(?<![.\w])Name\("(\w+)"\)/g),
    functions: [...text.matchAll(functionPattern)]
      .map(([, asyncPrefix, name, parameters = '']) => {
        const types = listMatches(parameters, /(?:^|[(,])\s*\w+: ([^,)]+)/g);
        return formatSignature(name, types.filter((type) => type.trim() !== 'Promise').length, !!asyncPrefix);
      })
      .sort(),
    events: listMatches(listMatches(text, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g).sort(),
    props: listMatches(text, /\bProp\("(\w+)"/g).sort(),
  };
}

/**
 * Reads the same names from a module's `index.ts`: functions are the methods of its declared class, events the
 * members of its types named `…Events`, and view props the members of its types named `…ViewProps`.
 */
export function readDeclaredContract(declarations) {
  const { statements } = ts.createSourceFile('index.ts', declarations, ts.ScriptTarget.Latest, true);
  const listMemberNames = (suffix) =>
    statements
      .filter((statement) => statement.name?.text.endsWith(suffix))
      .flatMap((statement) => statement.members ?? statement.type.members)
      .map((member) => member.name.text)
      .sort();
  return {
    names: listMatches(declarations, /requireOptionalNativeModule(?:<\w+>)?\(\s*'(\w+)'/g),
    functions: statements
      .filter(ts.isClassDeclaration)
      .flatMap(({ members }) => members.filter(ts.isMethodDeclaration))
      .map(({ name, parameters, type }) =>
        formatSignature(name.text, parameters.length, type.getText().startsWith('Promise<')),
      )
      .sort(),
    events: listMemberNames('Events'),
    props: listMemberNames('ViewProps'),
  };
}

/** Lists the classes that extend `Module`, with their package in Kotlin. */
export function listModuleClasses(sources) {
  return sources.flatMap((source) =>
    listMatches(source, /\bclass (\w+)\s*: Module\b/g).map((className) =>
      [...listMatches(source, /^package ([\w.]+)/gm), className].join('.'),
    ),
  );
}
