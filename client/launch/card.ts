import type { Timetable } from "@shared/schemas/prayerDay";
import { countdownParts } from "@shared/time/format";
import { type NextPrayer, nextPrayer, todayIn } from "@shared/time/nextPrayer";
import { COUNTDOWN_UNITS, nextPrayerWords, spokenCountdown } from "@shared/time/prayerWords";
import { SECOND } from "@shared/time/wallClock";
import type { Settings } from "@/stores/settings";
import { PALETTES } from "@/theme/colours";
import { block, element } from "./elements";
import { launchStyles } from "./styles";

function words(timetable: Timetable, next: NextPrayer, now: number): Element[] {
  const { name, note, time } = nextPrayerWords(next, todayIn(timetable, now));
  const parts = countdownParts(next.at, now);
  const digits = element(
    "div",
    { class: "digits", "data-testid": "countdown", role: "timer", "aria-label": spokenCountdown(parts) },
    ...parts.flatMap((part) => [block("colon", ":"), block("box", part)]).slice(1),
  );
  return [
    block("prayer", block("name", name, " ", block("note", note)), block("time", time)),
    block("clock", digits, block("units", ...COUNTDOWN_UNITS.map((unit) => block("unit", unit)))),
  ];
}

/** Draws a live countdown on the page's splash, until the app removes that. With no next prayer it draws nothing. */
export function showNextPrayer(
  splash: Element,
  timetable: Timetable,
  { appearance = "auto", visitingState }: Partial<Settings>,
): void {
  const deviceScheme = matchMedia("(prefers-color-scheme: dark)").matches ? "dark" : "light";
  const face = block("words");
  const page = block(
    visitingState ? "page travelling" : "page",
    element("style", {}, launchStyles(PALETTES[appearance === "auto" ? deviceScheme : appearance])),
    block("header", ...Array.from(splash.querySelectorAll("svg"), (emblem) => emblem.cloneNode(true))),
    block("card", block("eyebrow", `Next prayer · ${timetable.state}`), block("top", face, block("dial"))),
  );

  function tick(): void {
    const now = Date.now();
    const next = nextPrayer(timetable, now);
    if (!splash.isConnected || next.kind !== "next") return page.remove();
    face.replaceChildren(...words(timetable, next, now));
    setTimeout(tick, SECOND - (now % SECOND));
  }
  splash.prepend(page);
  tick();
}
