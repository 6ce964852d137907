import type { Colours } from "@/theme/colours";
import { GUTTER, RADIUS, WIDTHS } from "@/theme/layout";

/** Puts the words and digits where the dashboard will, so that they hold still. A browser test compares the two. */
export function launchStyles(colours: Colours): string {
  return `
    .page ~ svg { visibility: hidden }
    .page { position: absolute; inset: 0; background: ${colours.page}; color: ${colours.text};
      font: 700 0.75rem/1.5 Cairo, system-ui, sans-serif; font-variant-numeric: tabular-nums }
    .header { display: flex; height: calc(4.5rem + 66px); padding-bottom: 56px; background: ${colours.header};
      border-radius: 0 0 ${RADIUS.header}px ${RADIUS.header}px }
    .travelling .header { border-top: calc(1.25rem + 50px) solid ${colours.header} }
    .card { width: calc(100% - ${4 * GUTTER}px); max-width: ${WIDTHS.column - 4 * GUTTER}px; min-height: 13.875rem;
      margin: -56px auto 0; padding: 12px ${GUTTER}px 8px; border-radius: 22px; background: ${colours.card} }
    .eyebrow { color: ${colours.goldText}; letter-spacing: 1px; text-transform: uppercase }
    .top { display: flex; flex-wrap: wrap; align-items: center; justify-content: center; gap: 8px 12px }
    .words { display: flex; flex: 1 1 9.75rem; flex-direction: column; gap: 8px; min-width: 0 }
    .name { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 6px; font-size: 1.875rem;
      line-height: 2.5625rem }
    .note, .units { color: ${colours.textMuted}; font-size: 0.75rem; font-weight: 400; line-height: 1.5 }
    .time { color: ${colours.greenText}; font-size: 1.125rem; line-height: 1.5rem }
    .clock { width: 12.5rem; max-width: 100%; text-align: center }
    .digits, .units { display: flex; align-items: center }
    .box { flex: 1; padding: 3px 0; border-radius: 10px; background: ${colours.greenTint}; font-size: 1.5rem }
    .colon { width: 14px; color: ${colours.textMuted}; font-size: 0.9375rem }
    .units { gap: 14px }
    .unit { flex: 1 }
    .dial { width: 136px; aspect-ratio: 1; border-radius: 50%; background: ${colours.divider} }
    .card::after { content: ""; display: block; height: 2.5rem; margin-top: 16px; border-radius: 8px;
      background: ${colours.divider} }
    @media (max-width: 379px) { .dial { width: 116px } }
    @media (max-width: 349px) { .dial { width: 88px } .header { height: calc(4.5rem + 110px) } }
    @media (min-width: 600px) {
      .words { flex-flow: row wrap; align-items: center; justify-content: space-between; padding-right: 24px }
    }`;
}
