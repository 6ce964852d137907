export interface Point {
  lat: number;
  lng: number;
}
