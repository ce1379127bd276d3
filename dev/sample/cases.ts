import type { CaseDetails, Category, Piece } from '@domain/case';

const padlock = { name: 'Padlock', qty: 1 };
const cubes = { name: 'Packing cube', qty: 3 };
const straps = { name: 'Strap', qty: 2 };
const cover = { name: 'Rain cover', qty: 1 };

const KITS: Record<Category, [depositNote: string, pieces: Piece[]]> = {
  cabin: ['$50 cash or a card imprint.', [padlock, cubes]],
  medium: ['$80 cash or a card imprint.', [padlock, cubes]],
  large: ['$120, card imprint only.', [padlock, straps]],
  trunk: ['$200 and a copy of photo ID.', [padlock, straps, cover]],
};

function stock(
  tag: string,
  category: Category,
  capacityL: number,
  dailyRate: string,
  more?: Partial<CaseDetails>,
): CaseDetails {
  const [depositNote, pieces] = KITS[category];
  return {
    tag,
    category,
    capacityL,
    cabinSize: category === 'cabin',
    roughReady: false,
    dailyRate,
    depositNote,
    pieces,
    retired: false,
    ...more,
  };
}

export const SAMPLE_CASES = [
  stock('C-0017', 'cabin', 28, '5.00'),
  stock('C-0023', 'cabin', 35, '6.00'),
  stock('C-0038', 'cabin', 38, '7.00', { roughReady: true }),
  stock('C-0042', 'cabin', 40, '6.50'),
  stock('C-0051', 'cabin', 42, '6.50', { pieces: [] }),
  stock('M-0031', 'medium', 65, '8.00'),
  stock('M-0032', 'medium', 60, '7.50', { retired: true }),
  stock('M-0044', 'medium', 58, '7.50'),
  stock('M-0047', 'medium', 70, '9.00', { roughReady: true }),
  stock('L-0107', 'large', 95, '10.00', { roughReady: true }),
  stock('L-0112', 'large', 105, '11.00'),
  stock('T-0001', 'trunk', 140, '14.25', { roughReady: true }),
];
