import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './enTranslation';
import { fr } from './frTranslation';

const APP_DIRECTORY = path.join(__dirname, '..');
const SOURCE_DIRECTORIES = [
  'components',
  'hooks',
  'i18n',
  'lib',
  'navigation',
  'screens',
  'stores',
];
const PLURAL_SUFFIX = /_(zero|one|many|other)$/;
const NAMESPACE = `(?:${Object.keys(en).join('|')})`;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readSource() {
  return SOURCE_DIRECTORIES.map((name) => path.join(APP_DIRECTORY, name))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

function listLiteralKeys(source) {
  return source.match(new RegExp(`(?<=['"\`])${NAMESPACE}\\.[\\w.]+(?=['"\`])`, 'g')) ?? [];
}

/** Returns a pattern for each key built by a template literal, such as `prefix.${value}.title`. */
function listKeyPatterns(source) {
  const templates =
    source.match(new RegExp(`(?<=\`)${NAMESPACE}\\.[\\w.]*\\$\\{[^\`]+(?=\`)`, 'g')) ?? [];
  return templates.map(
    (template) =>
      new RegExp(`^${template.replaceAll('.', '\\.').replace(/\$\{[^}]+\}/g, '[\\w-]+')}$`),
  );
}

function listVariables(message) {
  const names = [...message.matchAll(/\{\{\s*(\w+)/g)].map(([, name]) => name);
  // One language may spell out a singular count where the other shows the digit.
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

function mapKeysToVariables(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, message]) => [key, listVariables(message)]),
  );
}

const source = readSource();
const literalKeys = listLiteralKeys(source);
const definedKeys = flattenMessages(en).map(([key]) => key.replace(PLURAL_SUFFIX, ''));

test('English and French have the same keys with the same variables', () => {
  expect(mapKeysToVariables(fr)).toEqual(mapKeysToVariables(en));
});

test('no message is empty', () => {
  const messages = [...flattenMessages(en), ...flattenMessages(fr)];
  expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
});

test('every validation key in the source is defined', () => {
  // The compiler checks the keys passed to `t`, but a schema's messages are plain strings.
  const validationKeys = literalKeys.filter((key) => /\bvalidation\./.test(key));
  expect(validationKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
});

test('every key is used in the source', () => {
  const patterns = listKeyPatterns(source);
  const unusedKeys = definedKeys.filter(
    (key) => !literalKeys.includes(key) && !patterns.some((pattern) => pattern.test(key)),
  );
  expect(unusedKeys).toEqual([]);
});
