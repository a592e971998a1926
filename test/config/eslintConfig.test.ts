import path from 'node:path';

import { Linter } from 'eslint';
import { configs } from 'typescript-eslint';

import eslintConfig from '../../eslint.config';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const COMPONENT_PATH = 'src/components/Example.tsx';
const LIB_PATH = 'src/lib/example.ts';

const linter = new Linter({ cwd: ROOT_DIRECTORY });

/** Returns the ids of the `no-restricted-*` rules that `code` violates at `relativePath`. */
function getViolatedRuleIds(relativePath: string, code: string): (string | null)[] {
  // The file does not exist on disk, so it belongs to no TypeScript project.
  return linter
    .verify(code, [...eslintConfig, configs.disableTypeChecked], {
      filename: path.join(ROOT_DIRECTORY, relativePath),
      ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted'),
    })
    .map((message) => message.ruleId);
}

describe('app code', () => {
  test.each([
    ['items.toSorted()', 'no-restricted-properties'],
    ["new Intl.PluralRules('en')", 'no-restricted-properties'],
    ["new Intl.RelativeTimeFormat('en')", 'no-restricted-properties'],
    ['const { ListFormat } = Intl', 'no-restricted-properties'],
    ['StyleSheet.absoluteFillObject', 'no-restricted-properties'],
    ['crypto.randomUUID()', 'no-restricted-globals'],
    ['if (__DEV__) start()', 'no-restricted-globals'],
    ['const pattern = /a/v', 'no-restricted-syntax'],
    ["error.name === 'AbortError'", 'no-restricted-syntax'],
    ["Platform.OS === 'web'", 'no-restricted-syntax'],
    ['Platform.select({ web: 1 })', 'no-restricted-syntax'],
    ["import { z } from 'zod'", 'no-restricted-imports'],
    ["import { addDays } from 'date-fns'", 'no-restricted-imports'],
    ["import { Feather } from '@expo/vector-icons'", 'no-restricted-imports'],
    ["import { DMSans_700Bold } from '@expo-google-fonts/dm-sans'", 'no-restricted-imports'],
    ["import { useTheme } from '@react-navigation/native'", 'no-restricted-imports'],
  ])('cannot contain %s', (code, expectedRuleId) => {
    expect(getViolatedRuleIds(COMPONENT_PATH, code)).toEqual([expectedRuleId]);
  });

  test.each([
    "new Intl.DateTimeFormat('en')",
    "Platform.OS === 'android'",
    "import { addDays } from 'date-fns/addDays'",
  ])('can contain %s', (code) => {
    expect(getViolatedRuleIds(COMPONENT_PATH, code)).toEqual([]);
  });
});

test('the server is exempt from the Hermes restrictions', () => {
  expect(getViolatedRuleIds('server/example.ts', 'crypto.randomUUID()')).toEqual([]);
});

test.each([
  ["import { useState } from 'react'", 'no-restricted-imports'],
  ["import { randomUUID } from 'expo-crypto'", 'no-restricted-imports'],
  ['fetch(url)', 'no-restricted-globals'],
  ['Date.now()', 'no-restricted-syntax'],
  ['new Date()', 'no-restricted-syntax'],
  ['const pattern = /a/v', 'no-restricted-syntax'],
])('src/lib cannot contain %s', (code, expectedRuleId) => {
  expect(getViolatedRuleIds(LIB_PATH, code)).toEqual([expectedRuleId]);
});

describe('import direction', () => {
  test.each([
    [LIB_PATH, '@/services/reminders'],
    [LIB_PATH, '../services/reminders'],
    ['src/data/example.ts', '@/services/reminders'],
    ['index.tsx', './dev/tools/findChromium'],
    ['src/data/example.ts', '../../dev/package.json'],
    ['server/example.ts', '../test/support/fakeReminders'],
  ])('%s cannot import %s', (filePath, specifier) => {
    expect(getViolatedRuleIds(filePath, `import '${specifier}'`)).toEqual([
      'import/no-restricted-paths',
    ]);
  });

  test.each([
    ['app/example.tsx', '@/services/reminders'],
    ['src/db/example.ts', '@/services/reminders'],
    ['dev/example.ts', '@/services/reminders'],
    [LIB_PATH, '@/types'],
  ])('%s can import %s', (filePath, specifier) => {
    expect(getViolatedRuleIds(filePath, `import '${specifier}'`)).toEqual([]);
  });
});
