import Decimal from 'decimal.js';
import { z } from 'zod';

import { formatCount } from './plural';

/** A decimal string with two places, such as "6.50". */
export type Money = string;

const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/;
/** Thousands marks are safe to drop only when a different decimal mark follows. */
const GROUPED = /^\d{1,3}([.,'’\s])\d{3}(?:\1\d{3})*(?!\1)[.,]\d\d?$/;
const MAX_WHOLE_DIGITS = 7;

export const moneySchema = z.string().transform((typed, context): Money => {
  const text = typed.trim();
  const mark = GROUPED.exec(text)?.[1];
  const parts = PLAIN.exec(mark ? text.replaceAll(mark, '') : text);
  const whole = parts?.[1]?.replace(/^0+/, '') || '0';
  if (!parts) context.addIssue(whyNotMoney(text));
  if (whole.length > MAX_WHOLE_DIGITS) {
    context.addIssue('Enter at most 9,999,999.99.');
  }
  return `${whole}.${(parts?.[2] ?? '').padEnd(2, '0')}`;
});

function whyNotMoney(text: string): string {
  if (text === '') return 'Enter an amount. It can be 0.';
  if (/^[-−]/.test(text)) return 'An amount can’t be negative.';
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
    const small = new Decimal(text.replace(',', '.')).toString();
    return `“${text}” could be ${small} or ${text.replace(',', '')}. Use at most 2 decimal places and no thousands mark.`;
  }
  if (/^\d*[.,]\d+$/.test(text)) return 'Use at most 2 decimal places.';
  return 'Enter the amount in digits, like 6.50.';
}

export function estimatedTotal(dailyRate: Money, days: number): Money {
  return new Decimal(dailyRate).times(days).toFixed(2);
}

/** $1,250.00, or CHF 1,250.00 */
export function formatMoney(amount: Money, currency: string): string {
  const [whole, cents] = amount.split('.');
  const gap = /[\p{L}.]$/u.test(currency) ? '\u00A0' : '';
  return `${currency}${gap}${formatCount(Number(whole))}.${cents}`;
}
