import { once } from "node:events";
import fs from "node:fs";
import fsPromises from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { json } from "node:stream/consumers";
import sharp from "sharp";
import { afterEach, describe, expect, test, vi } from "vitest";
import { LIMITS } from "@shared/limits";
import { pictureAt } from "@shared/media";
import { mediaRoutes } from "@shared/routes/media";
import { serverForTests } from "@testing/serverInProcess";
import { surfRecording } from "../../../scripts/demo/audio";
import { upload } from "../../../scripts/demo/upload";

const server = serverForTests();

// Made with: ffmpeg -f lavfi -i sine=d=3:r=8000 -b:a 8k tone.mp3
// tone.3gp adds -c:a aac, lossless.m4a -c:a alac -t 0.1, and clip.mp4 -f lavfi -i color=s=16x16:d=3:r=1
const fixture = (name: string) => fs.readFileSync(path.join(import.meta.dirname, "fixtures", name));
const PDF = Buffer.from(`%PDF-1.7\n${"% padding\n".repeat(1000)}%%EOF\n`);
const JPEG = await sharp({
  create: { width: 300, height: 200, channels: 3, background: "#000", noise: { type: "gaussian" } },
})
  .jpeg()
  .toBuffer();

const mediaDir = () => path.join(server.dataDir, "media");
const incoming = () => path.join(mediaDir(), ".incoming");
const storedFiles = () =>
  fs
    .readdirSync(server.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
const fetchBytes = async (url: string) => Buffer.from(await (await fetch(server.url + url)).arrayBuffer());

/** Sends the start of a file, and leaves the request open. */
function beginUpload(start: Buffer, declaredBytes?: number) {
  const request = http.request(`${server.url}/api/admin/media`, {
    method: "POST",
    agent: false,
    headers: {
      Authorization: `Bearer ${server.adminSession.token}`,
      Connection: "keep-alive",
      "Content-Type": "multipart/form-data; boundary=edge",
      ...(declaredBytes && { "Content-Length": declaredBytes }),
    },
  });
  request.on("error", () => undefined);
  request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  request.write(start);
  return request;
}

async function replyTo(request: http.ClientRequest) {
  const [response] = await once(request, "response");
  const body = (await json(response)) as object;
  request.destroy();
  return { status: response.statusCode, ...body };
}

afterEach(() => vi.restoreAllMocks());

test("a phone's photo is turned upright, loses its location, and is kept at three widths", async () => {
  // Red on the left as stored, which is the top once it is turned.
  const photo = await sharp({ create: { width: 1500, height: 2000, channels: 3, background: "red" } })
    .extend({ right: 1500, background: "blue" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "33/1 52/1 0/1" } })
    .jpeg()
    .toBuffer();
  const { url, kind } = await upload(server.admin, photo);
  expect(kind).toBe("picture");
  for (const [size, width] of [
    ["thumb", 320],
    ["card", 800],
    ["full", 1600],
  ] as const) {
    const stored = sharp(await fetchBytes(pictureAt(url, size)));
    const { exif, xmp, ...facts } = await stored.metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
    expect(facts).toMatchObject({ format: "webp", width, height: width * 1.5 });
    const [red] = await stored
      .extract({ left: width - 1, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red).toBeGreaterThan(240);
  }
  expect(storedFiles()).toHaveLength(3);
});

test("a small picture is not enlarged", async () => {
  const { url } = await upload(server.admin, JPEG);
  expect(await sharp(await fetchBytes(url)).metadata()).toMatchObject({ width: 300, height: 200 });
});

test.each([
  ["MP3", fixture("tone.mp3"), /^audio\/mpeg/, 3],
  ["M4A", fixture("tone.m4a"), /^audio\/mp4/, 3],
  ["A voice recorder's 3GP", fixture("tone.3gp"), /^audio\/mp4/, 3],
  ["WAV", surfRecording(7), /^audio\/wav/, 7],
  ["PDF", PDF, /^application\/pdf/, null],
])(
  "%s is typed by its content, kept whole, and served in ranges for a year",
  async (_, bytes, type, duration) => {
    const form = new FormData();
    form.append("note", "Other parts are passed over");
    form.append("file", new File([new Uint8Array(bytes)], "../misnamed.html", { type: "text/html" }));
    const { url, durationSec } = await server.admin(mediaRoutes.upload, { form });
    expect(durationSec).toBe(duration);
    expect((await fetchBytes(url)).equals(bytes)).toBe(true);

    const part = await fetch(server.url + url, { headers: { Range: "bytes=10-19" } });
    expect(part.status).toBe(206);
    expect(part.headers.get("Content-Type")).toMatch(type);
    expect(part.headers.get("Cache-Control")).toBe("public, max-age=31536000, immutable");
    expect(Buffer.from(await part.arrayBuffer())).toEqual(bytes.subarray(10, 20));

    const beyond = await fetch(server.url + url, { headers: { Range: `bytes=${bytes.length}-` } });
    expect([beyond.status, beyond.headers.get("Content-Range")]).toEqual([416, `bytes */${bytes.length}`]);
  },
);

test("the file and then its folder are synced before the reply", async () => {
  const handle = await fsPromises.open(import.meta.filename);
  await handle.close();
  const synced: number[] = [];
  const note = (descriptor: number) => void synced.push(fs.fstatSync(descriptor).ino);
  vi.spyOn(Object.getPrototypeOf(handle), "sync").mockImplementation(async function (this: typeof handle) {
    note(this.fd);
  });
  vi.spyOn(fs, "fsyncSync").mockImplementation(note);
  const file = path.join(server.dataDir, (await upload(server.admin, PDF)).url);
  expect(synced.slice(0, 2)).toEqual([file, path.dirname(file)].map((each) => fs.statSync(each).ino));
});

describe("a refused upload names its cause and leaves nothing", () => {
  async function expectRefusal(reply: () => Promise<unknown>, status: number, message: RegExp) {
    const before = storedFiles();
    expect(await reply().catch((error) => error)).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
    expect(storedFiles()).toEqual(before);
  }

  test.each([
    ["an empty file", Buffer.alloc(0), /empty/],
    ["a web page", Buffer.from("<html></html>"), /not a picture/],
    ["an SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), /not a picture/],
    ["a HEIC photo", Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"), /as a JPEG/],
    ["a JPEG cut short", JPEG.subarray(0, JPEG.length / 2), /picture is damaged/],
    ["a PDF cut short", PDF.subarray(0, -20), /PDF is damaged/],
    ["an M4A cut short", fixture("tone.m4a").subarray(0, 1000), /audio is damaged/],
    ["Opus audio", fixture("tone.opus"), /MP3 or M4A/],
    ["Apple Lossless audio", fixture("lossless.m4a"), /can't play/],
    ["a video", fixture("clip.mp4"), /This is a video/],
  ])("%s", (_, bytes, message) => expectRefusal(() => upload(server.admin, bytes), 422, message));

  test("a form without the file", () =>
    expectRefusal(() => server.admin(mediaRoutes.upload, { form: new FormData() }), 422, /Choose a file/));

  test("a member's upload", async () => {
    const { api } = await server.newMember();
    await expectRefusal(() => upload(api, PDF), 403, /Only admins/);
  });

  test.each([
    ["picture", JPEG, LIMITS.pictureBytes, /A picture may be up to 25 MB/],
    ["PDF", PDF, LIMITS.pdfBytes, /A PDF may be up to 200 MB/],
    ["recording", surfRecording(1), LIMITS.audioBytes, /500 MB/],
  ])("an oversized %s, before the rest of it is sent", (_, start, limit, message) =>
    expectRefusal(() => replyTo(beginUpload(start, limit + 2 ** 20)), 413, message),
  );

  test("a wrong type, before the rest of it is sent", () =>
    expectRefusal(() => replyTo(beginUpload(Buffer.alloc(9000, "text "), 2 ** 20)), 422, /not a picture/));

  test("one byte over the limit with no declared length, where the limit itself is allowed", async () => {
    const padded = (bytes: number) => Buffer.concat([JPEG], bytes);
    await expectRefusal(
      () => replyTo(beginUpload(padded(LIMITS.pictureBytes + 1)).end("\r\n--edge--")),
      413,
      /25 MB/,
    );
    expect((await upload(server.admin, padded(LIMITS.pictureBytes))).kind).toBe("picture");
  });

  test("a form that stops short", () => expectRefusal(() => replyTo(beginUpload(PDF).end()), 422, /cut off/));
});

test("an upload goes to disk as it arrives, is not served, and vanishes if the sender gives up", async () => {
  const request = beginUpload(surfRecording(20), 2 ** 26);
  const partial = await vi.waitFor(() => {
    const file = path.join(fs.readdirSync(incoming())[0], "upload");
    expect(fs.statSync(path.join(incoming(), file)).size).toBeGreaterThan(600_000);
    return file;
  }, 20_000);
  expect((await fetch(`${server.url}/media/.incoming/${partial}`)).status).toBe(404);
  request.destroy();
  await vi.waitFor(() => expect(fs.readdirSync(incoming())).toEqual([]), 20_000);
});

test("what a crash left a day ago is cleared by the next upload, and a recent one is left alone", async () => {
  for (const name of ["old", "recent"]) fs.mkdirSync(path.join(incoming(), name));
  fs.utimesSync(path.join(incoming(), "old"), 0, 0);
  await upload(server.admin, PDF);
  expect(fs.readdirSync(incoming())).toEqual(["recent"]);
});
