/** A choice among whole numbers. */
export interface SliderProps {
  label: string;
  /** The value in words, for screen readers. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}
