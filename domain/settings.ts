import { z } from 'zod';

import { decimalNumber, text } from './fields';

export const settingsSchema = z.object({
  currency: text(5).min(1, 'Enter a symbol of 1 to 5 characters.'),
  litresPerDay: decimalNumber(0, 100),
  litresPerShoe: decimalNumber(0, 100),
  litresPerTech: decimalNumber(0, 100),
  counterName: text(80),
  terms: text(4000),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  currency: '$',
  litresPerDay: 3,
  litresPerShoe: 4,
  litresPerTech: 1.5,
  counterName: '',
  terms: '',
};
