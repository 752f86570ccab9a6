export const validation = {
  required: 'Fill this in.',
  tooLong: 'This is too long. Shorten it.',
  invalidEmail: 'Enter an email like name@example.com.',
  invalidNumber: 'Enter a number, like 12 or 12.50.',
  tooHigh: 'This number is too high.',
  negativeAmount: 'An amount can’t be negative.',
  invalid: 'Check this value.',
};
