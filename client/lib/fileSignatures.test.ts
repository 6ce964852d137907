import fs from "node:fs";
import fc from "fast-check";
import { audioExtension, pdfExtension } from "./fileSignatures";

test.each([
  ["tone.mp3", "mp3"],
  ["tone.m4a", "m4a"],
  ["tone.opus", "ogg"],
])("%s is saved as %s, and is no PDF", (name, extension) => {
  const head = fs.readFileSync(`server/areas/media/fixtures/${name}`).subarray(0, 1024);
  expect([audioExtension(head), pdfExtension(head)]).toEqual([extension, null]);
});

test("no page of text, in any language, passes for audio or a PDF", () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: "grapheme" })), (lines) => {
      const head = Buffer.from(lines.join("\r\n\t"));
      expect([audioExtension(head), pdfExtension(head)]).toEqual([null, null]);
    }),
  );
});
