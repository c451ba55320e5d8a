import { spawnSync } from 'node:child_process';

import type { ESLint } from 'eslint';

const SOURCE_LINES = [
  'export const text = <Text>Best lap</Text>;',
  "export const expression = <Text>{'Best lap'}</Text>;",
  'export const label = <Button label="Save" />;',
  'export const ariaLabel = <View aria-label="Track map" />;',
  'export const accessibilityHint = <View accessibilityHint="Opens the lap" />;',
  'export const translated = <Text variant="body">{t(\'common.save\')}</Text>;',
];

it('reports each literal text in JSX, and no translated text', () => {
  // ESLint loads its config with a dynamic import, which Jest's sandbox does not support.
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format=json', '--stdin', '--stdin-filename=src/screens/Example.tsx'],
    { input: SOURCE_LINES.join('\n'), encoding: 'utf8' },
  );

  const [{ messages }] = JSON.parse(stdout) as [ESLint.LintResult];
  const errorLineNumbers = messages
    .filter(({ ruleId, severity }) => ruleId === 'i18next/no-literal-string' && severity === 2)
    .map(({ line }) => line);
  expect(errorLineNumbers).toEqual([1, 2, 3, 4, 5]);
});
