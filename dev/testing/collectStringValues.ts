import path from 'node:path';

import ts from 'typescript';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const TEST_FILE_PATTERN = /\.test\.tsx?$/;

/** Members of a union of string literals. Any other type, `string` included, has none. */
function getLiteralValues(type: ts.Type): string[] {
  if (type.isUnion()) return type.types.flatMap(getLiteralValues);
  return type.isStringLiteral() ? [type.value] : [];
}

function expandTemplate(template: ts.TemplateExpression, checker: ts.TypeChecker): string[] {
  return template.templateSpans.reduce(
    (prefixes, { expression, literal }) => {
      const type = checker.getTypeAtLocation(expression);
      const values = getLiteralValues(checker.getBaseConstraintOfType(type) ?? type);
      return prefixes.flatMap((prefix) => values.map((value) => prefix + value + literal.text));
    },
    [template.head.text],
  );
}

/**
 * Every string literal in src/, tests aside, and every value that the types allow a template
 * literal to have: `garage.type.${type}` yields one string for each `VehicleType`.
 */
export function collectStringValues(): Set<string> {
  const { config } = ts.readConfigFile(`${PROJECT_DIRECTORY}/tsconfig.json`, ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include: ['src'] },
    ts.sys,
    PROJECT_DIRECTORY,
  );
  const sourcePaths = fileNames.filter((fileName) => !TEST_FILE_PATTERN.test(fileName));
  const program = ts.createProgram(sourcePaths, options);
  const checker = program.getTypeChecker();
  const values = new Set<string>();

  function visitNode(node: ts.Node): void {
    if (ts.isStringLiteralLike(node)) values.add(node.text);
    if (ts.isTemplateExpression(node)) {
      for (const value of expandTemplate(node, checker)) values.add(value);
    }
    ts.forEachChild(node, visitNode);
  }

  for (const sourcePath of sourcePaths) visitNode(program.getSourceFile(sourcePath)!);
  return values;
}
