export const BUCKET_TONES = { spendable: 'accent', savings: 'good', goal: 'neutral' } as const;
