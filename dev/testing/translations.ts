import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/types/settings';

interface TranslationTree {
  [name: string]: string | TranslationTree;
}

function flattenTree(tree: TranslationTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTree(value, `${prefix}${name}.`),
  );
}

/** Every text that the app has registered for `language`, by dotted key, without fallbacks. */
export function getTranslations(language: Language): Map<string, string> {
  return new Map(flattenTree(createI18n(language).getResourceBundle(language, 'translation')));
}

/** Turns "common.lapCount_few" into "common.lapCount", the key that the code passes to `t`. */
export function removePluralSuffix(key: string): string {
  return key.replace(/_(zero|one|two|few|many|other)$/, '');
}
