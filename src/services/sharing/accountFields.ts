import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

/** The pattern of `UpdateAccountRequest.handle` in the server's OpenAPI file. */
export const HANDLE_PATTERN = /^[A-Za-z0-9_]{3,20}$/;

/** Only catches typing mistakes; the server has the full rules. */
const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  return emailSchema.safeParse(email).success;
}

/** Handles are shown with an at sign, so people type and paste one. */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '');
}

/**
 * Returns the digits of the code field after an edit. A pasted code replaces the earlier digits,
 * also when it comes within other text, such as a whole mail.
 */
export function extractSignInCode(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = addedText.match(/\b\d{3} ?\d{3}\b/)?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
