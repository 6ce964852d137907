import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { UnreachableError } from "@shared/apiClient";
import { CAPITAL_ZOOM, type Place, placeName } from "@shared/geo/place";
import { searchPlaces } from "@shared/geo/placeSearch";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { StateMessage } from "@/components/StateMessage";
import { loadPlaces, usePlaces } from "@/stores/places";
import { SearchBox } from "./SearchBox";

interface Props {
  /** Why a suburb is asked for, when the member did not choose to give one. */
  reason?: string;
  /** Offered when the only position is an old one. */
  onUseLastKnown?(): void;
  onChoose(place: Place): void;
  onClose(): void;
}

export function SuburbSheet({ reason, onUseLastKnown, onChoose, onClose }: Props): ReactElement {
  const [text, setText] = useState("");
  const { places, failed } = usePlaces();
  const typed = text.trim().length > 1;
  const found =
    places && (typed ? searchPlaces(places, text) : places.filter(({ zoom }) => zoom === CAPITAL_ZOOM));

  return (
    <Sheet title="Choose a suburb" onClose={onClose}>
      {reason ? <AppText colour="textMuted">{reason}</AppText> : null}
      {onUseLastKnown && (
        <Button variant="secondary" label="Use my last known location" onPress={onUseLastKnown} />
      )}
      <SearchBox
        autoFocus
        label="Suburb, town or postcode"
        value={text}
        onChange={setText}
        onSubmitEditing={() => typed && found?.[0] && onChoose(found[0])}
      />
      <View style={styles.results}>
        <QueryView
          compact
          query={{ data: found, error: failed ? new UnreachableError() : null, refetch: loadPlaces }}
        >
          {(shown) =>
            shown.length === 0 ? (
              <StateMessage
                compact
                icon="search"
                message="No suburb matches"
                hint="Check the spelling, or try its postcode."
              />
            ) : (
              <RowGroup>
                {shown.map((place, index) => (
                  <ListRow
                    key={index}
                    icon="location-outline"
                    title={placeName(place)}
                    trailing={
                      <AppText variant="detail" colour="textMuted">
                        {place.postcodes[0]}
                      </AppText>
                    }
                    onPress={() => onChoose(place)}
                  />
                ))}
              </RowGroup>
            )
          }
        </QueryView>
      </View>
    </Sheet>
  );
}

// As tall as the longest list, so that the field stays put while its results change.
const styles = StyleSheet.create({ results: { minHeight: 570 } });
