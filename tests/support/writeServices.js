// Finds the exported services that write to the database, by following names through the source.
import fs from 'node:fs';
import path from 'node:path';

const FEATURES_DIRECTORY = path.join(__dirname, '../../features');
const SERVICE_PATH_PATTERN = /[\\/]services[\\/].*(?<!\.test)\.js$/;
const WRITE_PATTERN = /\b(runTransaction|defineHouseRecord|(insert|update|delete)Records?|database\.run)\(/;
// Skips a result of defineHouseRecord whose getter is called.
const IDENTIFIER_PATTERN = /\b\w+\b(?!\.get)/g;

/** Returns `{ name, isExported, body, identifiers }` for each top-level declaration and renaming export of source. */
function parseDeclarations(source) {
  const statements = source.replace(/\/\*\*[^]*?\*\/|^ *\/\/.*/gm, '').split(/^(?=[a-z])/m);
  return statements.flatMap((body) => {
    const match = body.match(/^(export )?(?:(?:async )?function|const|\{ \w+ as) (\w+)/);
    return match
      ? { name: match[2], isExported: Boolean(match[1]), body, identifiers: new Set(body.match(IDENTIFIER_PATTERN)) }
      : [];
  });
}

/** Returns the sorted names of the exports of all features' services that write, directly or through another service. */
export function listWriteServiceNames() {
  const declarations = [...fs.readdirSync(FEATURES_DIRECTORY, { recursive: true })]
    .filter((filePath) => SERVICE_PATH_PATTERN.test(filePath))
    .flatMap((filePath) => {
      const source = fs.readFileSync(path.join(FEATURES_DIRECTORY, filePath), 'utf8');
      return parseDeclarations(source).map((declaration) => ({ ...declaration, filePath }));
    });
  const writers = new Set(declarations.filter(({ body }) => WRITE_PATTERN.test(body)));
  // Set.forEach also visits the members that are added during the iteration.
  writers.forEach((writer) => {
    for (const caller of declarations) {
      const isInScope = writer.isExported || writer.filePath === caller.filePath;
      if (isInScope && caller.identifiers.has(writer.name)) writers.add(caller);
    }
  });
  return [...writers]
    .filter((writer) => writer.isExported)
    .map((writer) => writer.name)
    .sort();
}
