import { CATEGORY_NAMES, formatPieces } from '@domain/case';
import { type Day, formatDay, tripLength } from '@domain/dates';
import { formatMoney } from '@domain/money';
import { plural } from '@domain/plural';
import { bookedTotal, type Booking, type Paperwork } from '@domain/rental';
import type { Settings } from '@domain/settings';
import type { Printout } from '@app/services/files';

import { drawCode } from './drawCode';
import { html, Markup, page } from './html';
import { paperInPoints } from './labelStock';

const CSS = `
  @page { margin: 16mm 0; }
  body { padding: 0 20mm; font-size: 11pt; line-height: 1.4; }
  header { display: flex; justify-content: space-between; gap: 10mm; }
  h1 { font-size: 22pt; line-height: 1.2; }
  h2 { margin: 6mm 0 1mm; font-size: 9pt; letter-spacing: 0.08em; text-transform: uppercase; color: #0a6a73; }
  figure { flex: none; width: 40mm; text-align: center; font-size: 9pt; }
  figure div { width: 24mm; height: 24mm; margin: 0 auto 5mm; }
  .counter { font-size: 14pt; }
  .fact { display: flex; padding: 1.2mm 0; border-top: 0.2mm solid #ccc; }
  .fact > :first-child { flex: none; width: 42mm; color: #444; }
  .terms { white-space: pre-wrap; unicode-bidi: plaintext; font-size: 10pt; }
  footer { display: flex; gap: 12mm; padding-top: 22mm; page-break-inside: avoid; }
  footer p { flex: 1; padding-top: 1mm; border-top: 0.3mm solid #000; font-size: 9pt; }`;

const fact = (name: string, value: string) =>
  value === ''
    ? ''
    : html`<p class="fact"><span>${name}</span><bdi>${value}</bdi></p>`;

/** Brings in the code library, which is large: import this on first use. */
export function agreement(
  rental: Booking & Paperwork,
  settings: Settings,
  today: Day,
): Printout {
  const { tag, category, dailyRate } = rental.caseTerms;
  const money = (amount: string) => formatMoney(amount, settings.currency);
  const body = html` <header>
      <div>
        <h1>Rental agreement</h1>
        <p class="counter"><bdi>${settings.counterName}</bdi></p>
        <p>${formatDay(today)}</p>
      </div>
      <figure>
        <div>${new Markup(drawCode(tag, 'qr')?.svg ?? '')}</div>
        <bdi class="tag">${tag}</bdi>
      </figure>
    </header>
    <h2>Journey</h2>
    ${[
      fact('Traveller', rental.traveller),
      fact('Phone or email', rental.contact),
      fact('Destination', rental.destination),
      fact('Departure date', formatDay(rental.departDate)),
      fact('Return date', formatDay(rental.returnDate)),
    ]}
    <h2>Case</h2>
    ${[
      fact('Tag', tag),
      fact('Category', CATEGORY_NAMES[category]),
      fact('Pieces', formatPieces(rental.accessoriesOut) || 'None'),
    ]}
    <h2>Deposit and estimate</h2>
    ${[
      fact('Deposit agreed', money(rental.depositAmount)),
      fact('Deposit note', rental.depositNote),
      fact('Daily rate', money(dailyRate)),
      fact(
        'Estimated total',
        `${money(bookedTotal(rental))} for ${plural(tripLength(rental), 'day')}`,
      ),
    ]}
    ${
      settings.terms &&
      html`<h2>Terms</h2>
        <p class="terms">${settings.terms}</p>`
    }
    <footer>
      <p>Traveller’s signature and date</p>
      <p>Signature for the counter</p>
    </footer>`;
  return {
    name: `valise-agreement-${today}`,
    html: page('Rental agreement', CSS, body),
    paper: paperInPoints('A4'),
  };
}
