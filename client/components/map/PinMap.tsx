import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { isInAustralia } from "@shared/geo/australia";
import { frame, MAX_ZOOM, MIN_ZOOM, type Size, SUBURB_ZOOM } from "@shared/geo/camera";
import type { Point } from "@shared/geo/point";
import { useIsWide } from "@/hooks/useIsWide";
import { RADIUS, TOUCH, useScheme } from "@/theme";
import { MAP_COLOURS } from "@/theme/mapColours";
import type { IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";
import { Sheet } from "../Sheet";
import { clusterPins } from "./clusters";
import { Surface } from "./Surface";
import type { MapProps, Mark, Pin } from "./types";
import { useCamera } from "./useCamera";

const EDGE = 8;

function MapButton(props: { icon: IconName; label: string; onPress(): void }): ReactElement {
  const { edge, shadow } = MAP_COLOURS[useScheme()];
  return (
    <View style={[styles.raised, { boxShadow: `0 0 0 1px ${edge}, 0 1px 4px ${shadow}` }]}>
      <IconButton variant="card" {...props} />
    </View>
  );
}

function MeasuredMap({ width, height, ...props }: MapProps & Size): ReactElement {
  const { label, pins, chosenId, spotlight, still, onChoose, onOpen, onLocate, onPressPoint } = props;
  const buttonsHeight = still ? 0 : TOUCH + EDGE;
  const size = { width, height: height - buttonsHeight };
  const origin = props.origin && isInAustralia(props.origin) ? props.origin : null;
  const { surface, camera, settle, goTo, hold } = useCamera(props, size);
  const clusters = useMemo(() => clusterPins(pins), [pins]);
  const [stacked, setStacked] = useState<Pin[] | null>(null);
  const wide = useIsWide();

  const closeIn = (point: Point): void => goTo(frame([point], size, Math.max(camera.zoom, SUBURB_ZOOM)));
  const zoomBy = (step: number): void =>
    goTo({ ...camera, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom + step)) });

  const showSpotlight = useEffectEvent((point: Point) =>
    goTo(frame([point], size, clusters.zoomToShow(point, Math.max(camera.zoom, SUBURB_ZOOM)))),
  );
  useEffect(() => spotlight && showSpotlight(spotlight), [spotlight]);

  function pressMark(mark: Mark): void {
    if (mark.pin) return (mark.chosen ? onOpen : onChoose)?.(mark.pin.id);
    const { pins: inside, partsAt } = clusters.open(mark);
    if (partsAt === null) return setStacked(inside);
    const fitted = frame(inside, size, Math.max(partsAt, SUBURB_ZOOM));
    goTo({ ...fitted, zoom: Math.max(fitted.zoom, partsAt) });
  }

  function locate(): void {
    if (origin?.accuracyKm === undefined) hold(false);
    else closeIn(origin);
    onLocate?.();
  }

  return (
    <>
      <Surface
        ref={surface}
        {...{ label, origin, still, size, buttonsHeight, onPressPoint }}
        initialCamera={camera}
        marks={clusters.marksIn(camera, size, chosenId)}
        onPressMark={pressMark}
        onGrab={() => hold(true)}
        onSettle={settle}
      />
      {!still && (
        <View style={styles.buttons}>
          {(wide || onPressPoint) && (
            <>
              <MapButton icon="remove" label="Zoom out" onPress={() => zoomBy(-1)} />
              <MapButton icon="add" label="Zoom in" onPress={() => zoomBy(1)} />
            </>
          )}
          {onLocate && (
            <>
              <MapButton
                icon="expand-outline"
                label="Fit all"
                onPress={() => goTo(frame(origin ? [origin, ...pins] : pins, size))}
              />
              <MapButton icon="locate" label="Locate me" onPress={locate} />
            </>
          )}
        </View>
      )}
      {stacked && (
        <Sheet title="Centres at this spot" onClose={() => setStacked(null)}>
          <RowGroup>
            {stacked.map(({ id, name }) => (
              <ListRow
                key={id}
                icon="location-outline"
                title={name}
                onPress={() => {
                  setStacked(null);
                  onOpen?.(id);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

/** Everything about a map that phones and the web share: framing, clusters, the chooser and the buttons. */
export function PinMap(props: MapProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const { sea, edge } = MAP_COLOURS[useScheme()];
  return (
    <View
      testID="map"
      style={[styles.map, { backgroundColor: sea, boxShadow: `0 0 0 1px ${edge}` }]}
      // A hidden map measures nothing, and keeps the size that it had.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <MeasuredMap {...props} width={size.width} height={size.height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  buttons: { position: "absolute", right: EDGE, bottom: EDGE, flexDirection: "row", gap: EDGE },
  raised: { borderRadius: TOUCH / 2 },
});
