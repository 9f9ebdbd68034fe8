/** A decimal string from the API, or a number derived from one for display. */
type Decimal = string | number;

function createDollarFormat(fractionDigits: number): Intl.NumberFormat {
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: 'USD',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

const WHOLE_DOLLAR_FORMAT = createDollarFormat(0);
const CENT_FORMAT = createDollarFormat(2);
const PRICE_FORMAT = createDollarFormat(3);
const GALLON_FORMAT = new Intl.NumberFormat('en-US', { minimumFractionDigits: 3 });

/** Commas are accepted only as thousands separators, so that "12,50" is never read as 1250. */
const MONEY_PATTERN = /^\$?\s*(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

/** Uses the minus sign (U+2212), which is as wide as a tabular digit, for a negative `amount`. */
export function formatMoney(amount: Decimal): string {
  return CENT_FORMAT.format(Number(amount)).replace('-', '−');
}

/** Omits the cents when they are zero: "$500", but "$500.25". */
export function formatWholeMoney(amount: Decimal): string {
  const value = Number(amount);
  return (Number.isInteger(value) ? WHOLE_DOLLAR_FORMAT : CENT_FORMAT).format(value);
}

export function formatPricePerGallon(price: Decimal): string {
  return PRICE_FORMAT.format(Number(price));
}

export function formatGallons(gallons: Decimal): string {
  return `${GALLON_FORMAT.format(Number(gallons))} gal`;
}

/** Converts typed text to a decimal string with two places, or null if it is not an amount. */
export function parseMoney(text: string): string | null {
  const [, dollars = '', cents = ''] = MONEY_PATTERN.exec(text.trim()) ?? [];
  if (dollars === '' && cents === '') return null;
  const digits = dollars.replaceAll(',', '').replace(/^0+/, '');
  return `${digits || '0'}.${cents.padEnd(2, '0')}`;
}

/** An amount as an integer, for exact comparison and addition. */
export function toCents(amount: Decimal): number {
  return Math.round(Number(amount) * 100);
}
