/** Lower case with single spaces, ASCII digits and hyphens, and none of the invisible marks that pasting brings. */
export function plainText(text: string): string {
  return (
    text
      .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, "")
      // Arabic, Urdu and full-width digits all end in their value's hex digit.
      .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[\u2010-\u2015\u2212]/g, "-")
      .replace(/\s+/g, " ")
      .trim()
      .toLowerCase()
  );
}
