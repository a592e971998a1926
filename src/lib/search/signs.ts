/** Ordered from most to least urgent. */
export const WARNINGS = ['emergency', 'caregiver', 'today', 'visit'] as const;
export type Warning = (typeof WARNINGS)[number];

export const SIGN_IDS = {
  emergency: [
    'green_or_bloody_vomit',
    'severe_belly_pain',
    'testicle',
    'hard_to_rouse',
    'confused',
    'floppy',
    'skin_color',
    'breathing',
    'seizure',
    'non_fading_rash',
    'diabetes_crisis',
    'leg_weakness',
    'unable_to_pee',
    'heavy_bleeding',
    'poisoning',
  ],
  caregiver: ['may_hurt_child'],
  today: [
    'painful_pee',
    'fever',
    'urine_infection',
    'blood',
    'swollen_belly',
    'lasting_belly_pain',
    'losing_fluids',
    'thirst',
    'more_pee',
    'weight_loss',
    'no_pee',
    'prolapse',
    'injury_or_abuse',
  ],
  visit: [
    'constipation',
    'painful_poop',
    'no_poop',
    'withholding',
    'soiling',
    'lost_skills',
    'pee_frequency',
    'late_bedwetting',
    'slow_progress',
    'other_symptom',
  ],
} as const satisfies Record<Warning, readonly string[]>;

export type SignId = (typeof SIGN_IDS)[Warning][number];

export function requiresImmediateHelp(warning: Warning | null): boolean {
  return warning === 'emergency' || warning === 'caregiver';
}
