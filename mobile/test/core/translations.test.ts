import * as en from '@/translations/en';
import * as zh from '@/translations/zh';

/** Maps each key to the placeholders in its text. Singular forms exist only in English. */
function listPlaceholders(messages: object, prefix = ''): [string, string[]][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    if (key.endsWith('_one')) return [];
    return [[prefix + key, [...new Set(value.match(/{{\w+}}/g))].sort()]];
  });
}

test('Chinese has the same keys and placeholders as English', () => {
  expect(Object.fromEntries(listPlaceholders(zh))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});
