/** A decorative picture that fills its parent, cropped to fit. */
export interface CoverImageProps {
  uri: string;
  onError(): void;
}
