import type { Script, ScriptId } from './content';

export const MAX_CAREGIVER_NOTE_LENGTH = 500;

const DEFAULT_SCRIPT_IDS: readonly ScriptId[] = ['refusing_to_sit', 'accidents'];

/** Returns the distinct Say and Avoid lines of the favorites, or of the defaults without any. */
export function selectBriefPhrases(
  scripts: readonly Script[],
  favoriteIds: readonly ScriptId[],
): Pick<Script, 'say' | 'avoid'> {
  const ids = favoriteIds.length > 0 ? favoriteIds : DEFAULT_SCRIPT_IDS;
  const selectedScripts = scripts.filter((script) => ids.includes(script.id));
  return {
    say: [...new Set(selectedScripts.flatMap((script) => script.say))],
    avoid: [...new Set(selectedScripts.flatMap((script) => script.avoid))],
  };
}
