import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Circle, type LatLng, Marker, type Region } from "react-native-maps";
import { boundsOf, type Camera, type Size, worldWidth } from "@shared/geo/camera";
import type { Point } from "@shared/geo/point";
import { useScheme } from "@/theme";
import { MAP_COLOURS } from "@/theme/mapColours";
import { MARK_BOX, MarkView, OriginView } from "./MarkView";
import type { Mark, SurfaceProps } from "./types";

function latLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function regionOf(camera: Camera, size: Size): Region {
  const [west, south, east, north] = boundsOf(camera, size);
  return { ...latLng(camera), latitudeDelta: north - south, longitudeDelta: east - west };
}

function cameraOf({ latitude, longitude, longitudeDelta }: Region, { width }: Size): Camera {
  return { lat: latitude, lng: longitude, zoom: Math.log2(((360 / longitudeDelta) * width) / worldWidth(0)) };
}

/** Android takes a picture of a marker, and no new one when only its colours change, so each look is a new marker. */
function lookOf({ key, pin, count, chosen }: Mark): string {
  return [key, pin?.rank, count, chosen].join(" ");
}

function PhoneMap({
  ref,
  label,
  initialCamera,
  size,
  buttonsHeight,
  marks,
  origin,
  still,
  onPressMark,
  onPressPoint,
  onGrab,
  onSettle,
}: SurfaceProps): ReactElement {
  const scheme = useScheme();
  const view = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  // Android drops a move that is asked for before the map is ready.
  const waiting = useRef<Region>(null);
  useImperativeHandle(ref, () => ({
    show(camera, animated) {
      if (ready) view.current?.animateToRegion(regionOf(camera, size), animated ? 350 : 0);
      else waiting.current = regionOf(camera, size);
    },
  }));

  return (
    <View
      style={[StyleSheet.absoluteFill, still && styles.still]}
      // Only Google's map says whether a move was the member's own.
      onTouchMove={onGrab}
    >
      <MapView
        ref={view}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(initialCamera, size)}
        userInterfaceStyle={scheme}
        // Keeps the map's own logo and legal link clear of our buttons. Android needs the map ready first.
        mapPadding={ready ? { top: 0, right: 0, bottom: buttonsHeight, left: 0 } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsScale={!still}
        onMapReady={() => {
          setReady(true);
          if (waiting.current) view.current?.animateToRegion(waiting.current, 0);
          waiting.current = null;
        }}
        onPanDrag={onGrab}
        onDoublePress={onGrab}
        onRegionChangeComplete={(region) => onSettle(cameraOf(region, size))}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPressPoint?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {origin?.accuracyKm ? (
          <Circle
            center={latLng(origin)}
            radius={origin.accuracyKm * 1000}
            fillColor={MAP_COLOURS[scheme].meHalo}
            strokeColor={MAP_COLOURS[scheme].meHalo}
          />
        ) : null}
        {origin && (
          <Marker
            key={origin.accuracyKm === undefined ? "place" : "device"}
            coordinate={latLng(origin)}
            anchor={{ x: 0.5, y: 0.5 }}
            accessibilityLabel="Distances are from here"
          >
            <View collapsable={false}>
              <OriginView origin={origin} />
            </View>
          </Marker>
        )}
        {marks.map((mark) => (
          <Marker
            key={lookOf(mark)}
            coordinate={latLng(mark)}
            // Google's map stands a marker on its point, and Apple's centres it there.
            centerOffset={{ x: 0, y: -MARK_BOX.height / 2 }}
            zIndex={mark.chosen ? 2 : 1}
            accessibilityLabel={mark.spokenLabel}
            onPress={() => onPressMark(mark)}
          >
            {/* A marker takes the size of its first native view, and one that only lays out would be left out. */}
            <View collapsable={false}>
              <MarkView mark={mark} />
            </View>
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

/** Apple's map on iOS and Google's on Android, which reads its light or dark style only as it is made. */
export function Surface(props: SurfaceProps): ReactElement {
  return <PhoneMap key={useScheme()} {...props} />;
}

const styles = StyleSheet.create({ still: { pointerEvents: "none" } });
