export interface Helplines {
  emergencyNumber: string;
  childhelpNumber?: string;
}

const HELPLINES: readonly (Helplines & { regionCodes: string[] })[] = [
  { regionCodes: ['US', 'CA'], emergencyNumber: '911', childhelpNumber: '1-800-422-4453' },
  { regionCodes: ['GB'], emergencyNumber: '999' },
  { regionCodes: ['BE', 'ES', 'FR', 'IE', 'LU', 'NL'], emergencyNumber: '112' },
];

/** Returns the phone numbers that serve the ISO 3166 `regionCode`, or null when none is known. */
export function findHelplines(regionCode: string | null): Helplines | null {
  return HELPLINES.find(({ regionCodes }) => regionCodes.includes(regionCode ?? '')) ?? null;
}
