/** "2,886.1". Written without Intl, whose support differs between JavaScript engines on phones. */
export function formatNumber(value: number, decimals = 0): string {
  return value.toFixed(decimals).replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** "1 view", "1,204 views". */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** "$1,000.50". */
export function formatDollars(value: number): string {
  return `$${formatNumber(value, 2)}`;
}

export type AmountReading = { value: number; problem?: undefined } | { value?: undefined; problem: string };

// Thousands set off by commas or by spaces, or the lakhs of "1,00,000".
const GROUPED = /^([1-9]\d{0,2}((,\d{3})+|( \d{3})+)|[1-9]\d?(,\d\d)+,\d{3})$/;

/**
 * Reads an amount as people type it: "1,000", "$1000.50", "1 000". What could mean two things is refused:
 * "1,50", or "1.000" where `decimals` is under three.
 */
export function parseAmount(text: string, decimals = 2): AmountReading {
  const bare = text
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^(-?) ?(AUD ?\$?|(AU?)?\$) ?/i, "$1")
    .replace(/ ?(AUD|\$)$/i, "");
  if (bare === "") return { problem: "Fill this in" };
  if (!/^-?[\d,. ]+$/.test(bare) || !/\d/.test(bare)) return { problem: "Enter a number, using digits" };

  const [whole = "", fraction = "", ...more] = bare.replace("-", "").split(".");
  if (more.length > 0 || /\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole)))
    return { problem: "Use commas or spaces only between thousands, and a full stop before decimals" };
  if (fraction.length > decimals)
    return { problem: decimals === 0 ? "Enter a whole number" : `Use at most ${decimals} decimal places` };
  return { value: Number(bare.replace(/[, ]/g, "")) || 0 };
}
