import { PageSizes, PDFDocument, rgb, StandardFonts } from "pdf-lib";

export interface Spread {
  title: string;
  paragraphs: string[];
  jpeg: Buffer;
}

const [WIDTH, HEIGHT] = PageSizes.A5;
const MARGIN = 32;
const GREEN = rgb(0.106, 0.263, 0.196);

/** A cover, then a numbered page for each story. */
export async function magazinePdf(title: string, coverJpeg: Buffer, stories: Spread[]): Promise<Buffer> {
  const document = await PDFDocument.create();
  document.setTitle(title);
  const regular = await document.embedFont(StandardFonts.Helvetica);
  const bold = await document.embedFont(StandardFonts.HelveticaBold);
  // Copied, because pdf-lib reads a Buffer's whole backing store and not just its own part.
  const embed = (jpeg: Buffer): ReturnType<PDFDocument["embedJpg"]> =>
    document.embedJpg(new Uint8Array(jpeg));
  document.addPage(PageSizes.A5).drawImage(await embed(coverJpeg), { width: WIDTH, height: HEIGHT });

  for (const story of stories) {
    const page = document.addPage(PageSizes.A5);
    const height = (WIDTH * 9) / 16;
    const column = { x: MARGIN, maxWidth: WIDTH - 2 * MARGIN };
    page.drawImage(await embed(story.jpeg), { y: HEIGHT - height, width: WIDTH, height });
    page.drawText(story.title, { ...column, y: 315, font: bold, size: 21, lineHeight: 26, color: GREEN });
    page.drawText(story.paragraphs.join("\n \n"), {
      ...column,
      y: 250,
      font: regular,
      size: 13,
      lineHeight: 20,
    });
    page.drawText(`${document.getPageCount()}  ·  ${title}`, {
      ...column,
      y: MARGIN,
      font: bold,
      size: 10,
      color: GREEN,
    });
  }
  return Buffer.from(await document.save());
}
