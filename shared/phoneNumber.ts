/** The first number in what an admin typed, such as "(02) 5550 1234 ext. 5", as a dialler takes it. Else null. */
export function dialable(text: string): string | null {
  const [number] = /\+?\(?\d(?:[ ().-]{0,3}\d){5,14}/.exec(text.replace(/(?<=\+61) ?\(0\)/, "")) ?? [];
  return number?.replace(/[^+\d]/g, "") ?? null;
}
