const RATE = 16_000;

function wavHeader(dataBytes: number): Buffer {
  const header = Buffer.from("RIFF....WAVEfmt ....................data....");
  header.writeUInt32LE(36 + dataBytes, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // One channel
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** A WAV file of surf, with a bird calling over it. */
export function surfRecording(seconds: number): Buffer {
  const samples = Buffer.alloc(seconds * RATE * 2);
  let rumble = 0;
  for (let index = 0; index < seconds * RATE; index++) {
    const time = index / RATE;
    rumble += 0.08 * (Math.random() * 2 - 1 - rumble);
    const swell = 0.25 + 0.75 * Math.sin(time * 0.45 + 0.8) ** 2;
    const chirp = time % 0.18;
    const bird =
      time % 4.5 < 0.54
        ? Math.sin((chirp / 0.18) * Math.PI) ** 4 * Math.sin(chirp * (13_000 + chirp * 22_000))
        : 0;
    samples.writeInt16LE(Math.round(14_000 * rumble * swell + 2200 * bird), index * 2);
  }
  return Buffer.concat([wavHeader(samples.length), samples]);
}
