export interface Helplines {
  emergencyNumber: string;
  childhelpNumber: string;
}

/** Returns the phone numbers that serve the ISO 3166 `regionCode`, or null when none is known. */
export function findHelplines(regionCode: string | null): Helplines | null {
  return regionCode === 'US' || regionCode === 'CA'
    ? { emergencyNumber: '911', childhelpNumber: '1-800-422-4453' }
    : null;
}
