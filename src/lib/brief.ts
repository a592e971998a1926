import type { Script, ScriptId } from './content';

export const MAX_CAREGIVER_NOTE_LENGTH = 500;

const DEFAULT_SCRIPT_IDS: readonly ScriptId[] = ['refusing_to_sit', 'accidents'];

/** Returns the favorite scripts, or the defaults when there are none. */
export function selectBriefScripts(
  scripts: readonly Script[],
  favoriteIds: readonly ScriptId[],
): Script[] {
  const ids = favoriteIds.length > 0 ? favoriteIds : DEFAULT_SCRIPT_IDS;
  return scripts.filter((script) => ids.includes(script.id));
}
