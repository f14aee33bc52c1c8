/** The user's settings, stored on the phone only. */
import { z } from 'zod';
import { INCIDENT_KINDS, incidentKindSchema } from '../api/incident.ts';

export const RADIUS_CHOICES_KM = [1, 3, 5, 10, 20] as const;

export const languageSchema = z.enum(['zh-TW', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const settingsSchema = z.object({
  radiusKm: z.literal(RADIUS_CHOICES_KM),
  mode: z.enum(['around', 'ahead']),
  kinds: z.array(incidentKindSchema),
  voiceOn: z.boolean(),
  voiceVolume: z.number().min(0).max(1),
  /** Distance steps, in descending order. */
  alertDistancesM: z.array(z.int().min(100).max(5000)).min(1).max(4),
  units: z.enum(['metric', 'imperial']),
  language: languageSchema,
  disclaimerAccepted: z.boolean(),
  myRoadOnly: z.boolean(),
  vehicleType: z.enum(['car', 'scooter']),
  stillTherePromptOn: z.boolean(),
  speedCamerasOn: z.boolean(),
  speedLayerOn: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  radiusKm: 5,
  mode: 'ahead',
  kinds: [...INCIDENT_KINDS],
  voiceOn: true,
  voiceVolume: 1,
  alertDistancesM: [1000, 300],
  units: 'metric',
  language: 'zh-TW',
  disclaimerAccepted: false,
  myRoadOnly: true,
  vehicleType: 'car',
  stillTherePromptOn: true,
  speedCamerasOn: true,
  speedLayerOn: true,
};
