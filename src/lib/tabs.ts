export const TAB_NAMES = ['today', 'log', 'scripts', 'coach'] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** Returns the tab that `value` names, or Today for any other value. */
export function parseTabName(value: string | null | undefined): TabName {
  return TAB_NAMES.find((name) => name === value) ?? 'today';
}
