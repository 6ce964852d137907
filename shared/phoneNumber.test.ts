import { expect, test } from "vitest";
import { dialable } from "./phoneNumber";

test.each([
  ["(02) 5550 1234", "0255501234"],
  ["+61 (0)2 5550-1234", "+61255501234"],
  ["Office: 02 5550 1234 ext. 5", "0255501234"],
  ["0491 570 156 / 0491 570 157", "0491570156"],
  ["Ask at the door", null],
])("%s is dialled as %s", (text, number) => expect(dialable(text)).toBe(number));
