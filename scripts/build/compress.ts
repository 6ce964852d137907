import fs from "node:fs/promises";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { filesIn } from "./files";

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** Writes .br and .gz beside each text file, so that the server compresses nothing as it runs. */
export async function compress(folder: string): Promise<void> {
  const files = filesIn(folder).filter((file) => /\.(m?js|css|html|json|webmanifest|wasm)$/.test(file));
  await Promise.all(
    files.map(async (file) => {
      const bytes = await fs.readFile(file);
      await fs.writeFile(`${file}.br`, await brotli(bytes));
      await fs.writeFile(`${file}.gz`, await gzip(bytes, { level: 9 }));
    }),
  );
}
