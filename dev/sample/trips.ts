import type { Status } from '@domain/rental';

type Trip = [
  traveller: string,
  destination: string,
  tag: string,
  /** In days from today. */
  departs: number,
  days: number,
  status: Status,
  damage?: { reason: string; repair?: string },
];

/** In the order that they happened. */
export const SAMPLE_TRIPS: Trip[] = [
  ['Ingrid Bergström', 'Tromsø', 'C-0042', -62, 5, 'closed'],
  ['Kwame Mensah', 'Accra', 'L-0107', -55, 14, 'closed'],
  ['Priya Raman', 'Chennai', 'M-0031', -47, 12, 'closed'],
  [
    'Luca Bianchi',
    'Palermo',
    'C-0042',
    -40,
    4,
    'closed',
    { reason: 'A wheel sticks', repair: 'Bearing replaced' },
  ],
  ['Hana Nováková', 'Reykjavík', 'M-0047', -33, 8, 'closed'],
  ['Tomás Ferreira', 'Porto', 'C-0017', -26, 3, 'closed'],
  ['Noor Haddad', 'Amman', 'C-0042', -19, 7, 'closed'],
  [
    'Oliver Grant',
    'Edinburgh',
    'C-0038',
    -11,
    5,
    'closed',
    { reason: 'Rear left wheel is cracked' },
  ],
  ['Søren Holm', 'Nairobi', 'L-0107', -15, 14, 'handed_out'],
  ['Amara Okafor', 'Lima', 'M-0031', -9, 10, 'handed_out'],
  ['Chloé Martin', 'Montréal', 'M-0044', -8, 8, 'returned'],
  ['Rafael Costa', 'Ushuaia', 'T-0001', -3, 21, 'handed_out'],
  ['Elif Yılmaz', 'İzmir', 'C-0051', -1, 5, 'assigned'],
  ['José Álvarez', 'Lisbon', 'C-0042', 0, 6, 'assigned'],
  ['Grace Whitfield', 'Cape Town', 'L-0112', 6, 14, 'assigned'],
  ['Mei Tanaka', 'Oslo', '', 3, 4, 'draft'],
];
