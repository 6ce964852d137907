import Supercluster from "supercluster";
import { boundsOf, type Camera, MAX_ZOOM, type Size } from "@shared/geo/camera";
import type { Point } from "@shared/geo/point";
import { formatCount } from "@shared/numbers";
import type { Mark, Pin } from "./types";

/** In pixels: pins closer than this are drawn as one. */
const CROWDED = 36;
/** Marks this far outside the view are drawn too, so that they slide in as the map moves. */
const SPARE = 120;

export interface Clusters {
  marksIn(camera: Camera, size: Size, chosenId?: string): Mark[];
  /** A mark's pins in list order, and the zoom at which they part: null if they never do. */
  open(mark: Mark): { pins: Pin[]; partsAt: number | null };
  /** The first zoom, from this one on, at which a pin stands alone. This one, if it never does. */
  zoomToShow(pin: Point, from: number): number;
}

export function clusterPins(pins: readonly Pin[]): Clusters {
  const index = new Supercluster<Pin>({ radius: CROWDED, extent: 256, maxZoom: MAX_ZOOM }).load(
    pins.map((pin) => ({
      type: "Feature",
      properties: pin,
      geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
    })),
  );
  const pinsIn = (cluster: number): Pin[] =>
    index.getLeaves(cluster, Infinity).map((leaf) => leaf.properties);

  return {
    marksIn: (camera, size, chosenId) =>
      index
        // A phone reports a zoom a hair under the one it was given, and can go closer than pins ever part.
        .getClusters(boundsOf(camera, size, SPARE), Math.min(camera.zoom + 0.05, MAX_ZOOM))
        .map(
          ({
            properties,
            geometry: {
              coordinates: [lng = 0, lat = 0],
            },
          }): Mark => {
            if ("cluster" in properties) {
              const { cluster_id: id, point_count: count } = properties;
              const chosen = chosenId !== undefined && pinsIn(id).some((pin) => pin.id === chosenId);
              return {
                key: String(id),
                lat,
                lng,
                count,
                chosen,
                spokenLabel: `Group of ${formatCount(count, "centre")}`,
              };
            }
            const { id, rank, name } = properties;
            const spokenLabel = rank ? `Pin ${rank}: ${name}` : name;
            return { key: id, lat, lng, pin: properties, count: 1, chosen: id === chosenId, spokenLabel };
          },
        ),

    zoomToShow({ lat, lng }, from) {
      const near = 1e-5;
      for (let zoom = from; zoom <= MAX_ZOOM; zoom = Math.floor(zoom) + 1) {
        const there = index.getClusters([lng - near, lat - near, lng + near, lat + near], zoom);
        if (there.some(({ properties }) => !("cluster" in properties))) return zoom;
      }
      return from;
    },

    open({ key }) {
      const zoom = index.getClusterExpansionZoom(Number(key));
      return {
        pins: pinsIn(Number(key)).sort((a, b) => (a.rank ?? 0) - (b.rank ?? 0)),
        partsAt: zoom > MAX_ZOOM ? null : zoom,
      };
    },
  };
}
