import type { ReactElement } from "react";
import { View } from "react-native";
import { type Place, placeName } from "@shared/geo/place";
import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipRow } from "./ChipRow";

interface Props {
  places: Place[];
  /** Nothing else was found, so there is room for more lines. */
  alone: boolean;
  onChoose(place: Place): void;
}

const MOST_BESIDE_CENTRES = 5;

/** The suburbs and towns that match a search. Namesakes in one state show their postcodes too. */
export function PlaceChips({ places, alone, onChoose }: Props): ReactElement | null {
  if (places.length === 0) return null;
  const names = places.map(placeName);
  const labelOf = (place: Place): string =>
    names.filter((name) => name === placeName(place)).length > 1
      ? [placeName(place), ...place.postcodes.slice(0, 1)].join(" ")
      : placeName(place);
  return (
    <View>
      <AppText variant="label" colour="textMuted">
        Measure from
      </AppText>
      <ChipRow wrap={alone} role="group" aria-label="Measure from">
        {(alone ? places : places.slice(0, MOST_BESIDE_CENTRES)).map((place, index) => (
          <Chip
            key={index}
            role="button"
            label={labelOf(place)}
            icon="location-outline"
            onPress={() => onChoose(place)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
