/** Shows one page of a PDF on the device. Pages count from 1, and one past the end shows the last. */
export interface PdfPagesProps {
  uri: string;
  page: number;
  onLoad(pageCount: number): void;
  /** The reader swiped to a page. */
  onTurn(page: number): void;
  onFail(): void;
}
