import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { mockMapView } from "@testing/phone/locationModules";
import { Surface } from "./Surface";
import type { SurfaceHandle } from "./types";

const camera = { lat: -33.87, lng: 151.21, zoom: 12 };
const handle = createRef<SurfaceHandle>();

function surface(chosen = false, rank = 1) {
  const pin = { ...camera, id: "a", name: "Hall", rank };
  return (
    <Surface
      ref={handle}
      label="Map"
      initialCamera={camera}
      size={{ width: 358, height: 220 }}
      buttonsHeight={52}
      marks={[{ ...camera, key: "a", pin, count: 1, chosen, spokenLabel: "Hall" }]}
      onPressMark={jest.fn()}
      onGrab={jest.fn()}
      onSettle={jest.fn()}
    />
  );
}

test("a pin is one native view, made anew when its look changes and only then", () => {
  render(surface());
  const marker = () => screen.getByLabelText("Hall");
  expect(marker().props.children.props.collapsable).toBe(false);
  const isKeptBy = (next) => {
    const before = marker();
    screen.rerender(next);
    return marker() === before;
  };
  expect([surface(), surface(true), surface(true, 2)].map(isKeptBy)).toEqual([true, false, false]);
});

test("a move without animation takes no time, since iOS animates any other", () => {
  render(surface());
  fireEvent(screen.getByTestId("map-view"), "mapReady");
  handle.current!.show(camera, false);
  expect(mockMapView.animateToRegion).toHaveBeenLastCalledWith(expect.anything(), 0);
});
