import type { AppDriver } from './AppDriver';

/** Matches an accessible name that contains `text`. */
export function matchSubstring(text: string): RegExp {
  return new RegExp(text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'));
}

/** Opens the newest session whose card contains `text`. */
export async function openSessionCard(app: AppDriver, text: string) {
  await app.openTab('sessions');
  await app.getButton(matchSubstring(text)).first().click();
}
