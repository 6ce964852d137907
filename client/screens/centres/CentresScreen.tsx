import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { Place } from "@shared/geo/place";
import { searchPlaces } from "@shared/geo/placeSearch";
import type { Point } from "@shared/geo/point";
import type { Centre } from "@shared/schemas/centre";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryView } from "@/components/QueryView";
import { ScreenFrame } from "@/components/Screen";
import { useIsWide } from "@/hooks/useIsWide";
import type { ScreenProps } from "@/navigation/types";
import { hasMap } from "@/platform/maps";
import { useCentres } from "@/queries/centres";
import { usePlaces } from "@/stores/places";
import { recentFix } from "@/stores/position";
import { chooseLocation, choosePlace, chooseStateInUse, useBasis } from "./basis";
import { CentreList } from "./components/CentreList";
import { ChipRow } from "./components/ChipRow";
import { FinderLayout } from "./components/FinderLayout";
import { FinderMap } from "./components/FinderMap";
import { LocationNotice } from "./components/LocationNotice";
import { NothingListed } from "./components/NothingListed";
import { PlaceChips } from "./components/PlaceChips";
import { SearchBox } from "./components/SearchBox";
import { SuburbSheet } from "./components/SuburbSheet";
import { Summary } from "./components/Summary";
import { type Filter, FILTERS } from "./listing";
import { useListing } from "./useListing";
import { useNearest } from "./useNearest";
import { PAUSE_IN_TYPING } from "./usePaused";

interface Selection {
  id?: string;
  spotlight?: Point;
  scroll?: { to: "chosen" | "top" };
}

function preloadDetail(): void {
  import("./CentreScreen").catch(() => undefined);
}

export function CentresScreen({ route, navigation }: ScreenProps<"Centres">): ReactElement {
  const query = useCentres();
  const basis = useBasis();
  const { origin, fix, stale } = basis;
  const [text, setText] = useState("");
  const [typing, setTyping] = useState(false);
  const [filter, setFilter] = useState<Filter>("all");
  const [selection, setSelection] = useState<Selection>({});
  const [suburbFor, setSuburbFor] = useState<"list" | "nearest" | null>(null);
  const listing = useListing(query.data, basis, text, filter);
  // What finds a centre is no slip: "mosque" is not a try at Mosquito Creek.
  const places = searchPlaces(usePlaces().places ?? [], text, listing.centres.length === 0);
  const nearest = useNearest(() => setSuburbFor("nearest"));
  const wide = useIsWide();
  // On a phone the keyboard and the map together would leave no room for what is found.
  const mapHidden = !hasMap() || (typing && !wide);
  const subject = [text, filter, basis.by, basis.state, basis.place?.lat, basis.place?.lng].join();

  function search(next: string): void {
    setText(next);
    // Deleting the last letter is still typing, and the map waits to see whether more follows.
    setTyping(next !== "" || (typing && text.length === 1));
    setSelection({});
  }
  useEffect(() => {
    if (!typing || text !== "") return;
    const timer = setTimeout(() => setTyping(false), PAUSE_IN_TYPING);
    return () => clearTimeout(timer);
  }, [typing, text]);

  function measureFrom(place: Place): void {
    Keyboard.dismiss();
    choosePlace(place);
    search("");
  }

  const asked = route.params?.show;
  const answer = useEffectEvent((show: "nearest" | "friday") => {
    navigation.setParams({ show: undefined });
    search("");
    setFilter(show === "friday" ? "friday" : "all");
    // The dashboard's shortcuts mean here and now, not a suburb that was looked up earlier.
    if (recentFix()) chooseLocation();
    else if (show === "friday") chooseStateInUse();
    if (show === "nearest") nearest.open();
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- a navigation parameter is an outside event
  useEffect(() => asked && answer(asked), [asked]);

  // Fetched now, so that a centre opens even if the signal has gone by then.
  useEffect(preloadDetail, []);

  const open = (id: string): void => navigation.navigate("Centre", { id });
  const chooseSuburb = (): void => setSuburbFor("list");

  function showPin({ id, lat, lng }: Centre, mapScrolls: boolean): void {
    setTyping(false);
    setSelection({ id, spotlight: { lat, lng }, scroll: { to: mapScrolls ? "top" : "chosen" } });
  }

  const nearestButton = (
    <Button small label="Nearest" icon="navigate-circle" busy={nearest.busy} onPress={() => nearest.open()} />
  );

  return (
    <ScreenFrame title="Centres" width="wide">
      <FinderLayout
        controls={
          <>
            <SearchBox
              testID="centre-search"
              label="Search name, suburb or postcode"
              value={text}
              onChange={search}
              onSubmitEditing={() =>
                listing.centres.length === 0 && places[0] ? measureFrom(places[0]) : setTyping(false)
              }
            />
            <ChipRow role="radiogroup" aria-label="Show">
              {FILTERS.map(({ value, label }) => (
                <Chip
                  key={value}
                  role="radio"
                  label={label}
                  chosen={value === filter}
                  onPress={() => setFilter(value)}
                />
              ))}
            </ChipRow>
          </>
        }
        map={(style) =>
          !mapHidden && (
            <FinderMap
              {...{ listing, origin, subject, typing, style }}
              chosenId={selection.id}
              spotlight={selection.spotlight}
              onChoose={(id) => setSelection({ id, scroll: { to: "chosen" } })}
              onOpen={open}
            >
              {nearestButton}
            </FinderMap>
          )
        }
        list={(map) => (
          <CentreList
            centres={listing.centres}
            {...{ origin, subject, typing }}
            chosenId={selection.id}
            scroll={selection.scroll}
            onOpen={open}
            onShowPin={hasMap() ? (centre) => showPin(centre, Boolean(map)) : undefined}
            onRefresh={query.refetch}
            header={
              <>
                {map}
                <View style={styles.notices}>
                  <OfflineBanner updatedAt={query.dataUpdatedAt} />
                  {!listing.searching && !basis.place && (!fix || (stale && basis.status === "slow")) && (
                    <LocationNotice status={basis.status} onChooseSuburb={chooseSuburb} />
                  )}
                  <PlaceChips places={places} alone={listing.centres.length === 0} onChoose={measureFrom} />
                </View>
                <Summary all={query.data} {...{ listing, basis }} onChooseSuburb={chooseSuburb}>
                  {mapHidden && nearestButton}
                </Summary>
              </>
            }
            empty={
              <View>
                <QueryView query={query} compact>
                  {(all) => (
                    <NothingListed
                      {...{ all, listing, filter }}
                      hasPlaces={places.length > 0}
                      onShowAll={() => setFilter("all")}
                    />
                  )}
                </QueryView>
              </View>
            }
          />
        )}
      />
      {suburbFor && (
        <SuburbSheet
          reason={
            suburbFor === "nearest"
              ? "Your location is not available. Say where you are to find the nearest centre."
              : undefined
          }
          onUseLastKnown={
            suburbFor === "nearest" && fix
              ? () => {
                  setSuburbFor(null);
                  chooseLocation();
                  nearest.open(fix);
                }
              : undefined
          }
          onChoose={(place) => {
            setSuburbFor(null);
            measureFrom(place);
            if (suburbFor === "nearest") nearest.open(place);
          }}
          onClose={() => setSuburbFor(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ notices: { gap: 8, paddingTop: 4 } });
