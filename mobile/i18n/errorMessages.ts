import type { ParseKeys, TFunction } from 'i18next';

import { getFailureCode } from '@/lib/api/ApiError';
import { RuleViolation } from '@/lib/domain/RuleViolation';

import { i18n } from './i18n';

function isTranslationKey(key: string): key is ParseKeys {
  return i18n.exists(key);
}

/** Translates an ApiError or a RuleViolation. Any other thrown value gives the generic message. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const code = error instanceof RuleViolation ? error.violation.code : getFailureCode(error);
  // A newer server can answer with a code that this version has no text for.
  return t([`errors.${code}`, 'errors.unknown']);
}

/** Translates a schema's message, which is a translation key unless it is one of zod's defaults. */
export function getValidationMessage(t: TFunction, message = ''): string {
  return t(isTranslationKey(message) ? message : 'validation.invalid');
}
