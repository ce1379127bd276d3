import Decimal from 'decimal.js';

import type { Packing } from './rental';
import type { Settings } from './settings';

const BASE_LITRES = 5;

/** Litres by what fills them. Floats would round 25 × 2.2 up to 56. */
export function neededVolume(packing: Packing, settings: Settings) {
  const clothes = Decimal.mul(packing.clothingDays, settings.litresPerDay);
  const shoes = Decimal.mul(packing.shoePairs, settings.litresPerShoe);
  const tech = Decimal.mul(packing.techItems, settings.litresPerTech);
  return {
    base: BASE_LITRES,
    clothes: clothes.toNumber(),
    shoes: shoes.toNumber(),
    tech: tech.toNumber(),
    total: Decimal.sum(BASE_LITRES, clothes, shoes, tech).ceil().toNumber(),
  };
}

/** More than 1.6 times the need, in whole numbers. */
export function isOversized(capacityL: number, needL: number): boolean {
  return capacityL * 10 > needL * 16;
}
