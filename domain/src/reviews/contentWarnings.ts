import { z } from 'zod';

export const CONTENT_WARNINGS = [
  'abuse',
  'addiction',
  'animal_harm',
  'death',
  'discrimination',
  'eating_disorder',
  'self_harm',
  'sexual_content',
  'sexual_violence',
  'violence',
] as const;
export type ContentWarning = (typeof CONTENT_WARNINGS)[number];

export const CONTENT_WARNING_LABELS: Record<ContentWarning, string> = {
  abuse: 'Abuse or bullying',
  addiction: 'Drugs or alcohol',
  animal_harm: 'Harm to animals',
  death: 'Death or grief',
  discrimination: 'Racism or other hate',
  eating_disorder: 'Eating disorder',
  self_harm: 'Suicide or self-harm',
  sexual_content: 'Sexual content',
  sexual_violence: 'Sexual violence',
  violence: 'Graphic violence',
};

export const contentWarningsSchema = z.array(z.enum(CONTENT_WARNINGS)).max(CONTENT_WARNINGS.length);
