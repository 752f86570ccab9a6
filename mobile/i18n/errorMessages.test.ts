import { ApiError } from '@/lib/api/ApiError';
import { RuleViolation } from '@/lib/domain/RuleViolation';

import { getErrorMessage, getValidationMessage } from './errorMessages';
import { fr } from './frTranslation';
import { i18n } from './i18n';

const t = i18n.getFixedT('fr');

test.each([
  ['an API error', new ApiError('code_expired', 'code expired'), fr.errors.code_expired],
  ['a rule violation', new RuleViolation({ code: 'shift_too_long' }), fr.errors.shift_too_long],
  ['an unknown API code', new ApiError('future_code', 'future code'), fr.errors.unknown],
  ['any other error', new Error('SQLITE_FULL'), fr.errors.unknown],
])('translates %s', (_description, error, expectedMessage) => {
  expect(getErrorMessage(t, error)).toBe(expectedMessage);
});

test('translates a validation key', () => {
  expect(getValidationMessage(t, 'validation.required')).toBe(fr.validation.required);
});

test('replaces a default zod message with the generic one', () => {
  expect(getValidationMessage(t, 'Invalid input: expected string')).toBe(fr.validation.invalid);
});
