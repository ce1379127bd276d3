import type { CaseStatus } from '@domain/availability';
import type { Category } from '@domain/case';
import type { Status } from '@domain/rental';
import type { Tone } from '@app/theme/palette';

import type { IconName } from './Icon';

/** How a kind of record is recognised at a glance, on every screen. */
export interface Look {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_LOOKS: Record<Category, Look> = {
  cabin: { icon: 'bag-carry-on', tone: 'accent' },
  medium: { icon: 'bag-suitcase', tone: 'blue' },
  large: { icon: 'bag-checked', tone: 'amber' },
  trunk: { icon: 'treasure-chest', tone: 'green' },
};

export const STATUS_LOOKS: Record<Status, Look> = {
  draft: { icon: 'pencil-outline', tone: 'secondary' },
  assigned: { icon: 'bag-carry-on', tone: 'blue' },
  handed_out: { icon: 'bag-suitcase', tone: 'accent' },
  returned: { icon: 'bag-carry-on-check', tone: 'green' },
  closed: { icon: 'archive-outline', tone: 'secondary' },
};

export const HOLD_LOOK: Look = { icon: 'wrench-outline', tone: 'amber' };

export const CASE_STATUS_TONES: Record<CaseStatus, Tone> = {
  Available: 'green',
  Out: 'blue',
  'On hold': 'amber',
  Retired: 'secondary',
};

export const VERDICT_CHIPS = {
  pass: { label: 'Pass', tone: 'green' },
  fail: { label: 'Fail', tone: 'red' },
} as const;
