export const aCase = (fields = {}) => ({
  tag: 'C-0042',
  category: 'cabin',
  capacityL: 40,
  cabinSize: true,
  roughReady: false,
  dailyRate: '6.50',
  depositNote: '',
  pieces: [],
  retired: false,
  ...fields,
});

/** Days in June 2027. */
export const june = (from, to) => ({
  departDate: `2027-06-${String(from).padStart(2, '0')}`,
  returnDate: `2027-06-${String(to).padStart(2, '0')}`,
});

/** Needs 24 L, from 10 to 15 June. */
export const aJourney = (fields = {}) => ({
  traveller: 'Ana',
  destination: 'Lisbon',
  contact: '',
  ...june(10, 15),
  clothingDays: 4,
  shoePairs: 1,
  techItems: 2,
  needCabin: false,
  needRough: false,
  ...fields,
});

export const PAPERWORK = {
  depositAmount: '50.00',
  depositNote: '',
  agreementSigned: true,
  accessoriesOut: [],
};
export const CLEAN = {
  shell: 'pass',
  zipper: 'pass',
  wheels: 'pass',
  handle: 'pass',
  notes: {},
  outcome: 'clean',
  reason: null,
};
export const DAMAGED = {
  ...CLEAN,
  wheels: 'fail',
  outcome: 'exception',
  reason: 'Cracked wheel',
};

export function aFile(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name: 'file',
    size: bytes.length,
    read: async (start, end) => bytes.subarray(start, end),
    discard: async () => {},
  };
}

export async function textOf({ content }) {
  let text = '';
  for await (const piece of content) text += piece;
  return text;
}
