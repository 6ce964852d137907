import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import type { Point } from "@shared/geo/point";
import { PointField } from "./PointField";

jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: { extra: { hasAndroidMapsKey: true } } },
}));

const changed = jest.fn();

function Form() {
  const [value, setValue] = useState<Point | null>(null);
  return (
    <PointField label="Location" value={value} onChange={(point) => (changed(point), setValue(point))} />
  );
}

test("takes a link or a pin, and keeps what it cannot read beside the reason", async () => {
  render(<Form />);
  const field = screen.getByLabelText("Location");
  fireEvent.changeText(field, "https://maps.apple.com/?ll=-33.87,151.21");
  expect(changed).toHaveBeenLastCalledWith({ lat: -33.87, lng: 151.21 });
  expect(screen.getByText("Read as -33.87, 151.21")).toBeVisible();

  fireEvent.changeText(field, "151.21, -33.87");
  expect(screen.getByText(/look swapped/)).toBeVisible();
  fireEvent.changeText(field, "https://maps.app.goo.gl/abc");
  expect(changed).toHaveBeenLastCalledWith(null);
  expect(field).toHaveDisplayValue("https://maps.app.goo.gl/abc");
  expect(screen.getByText(/holds no coordinates/)).toBeVisible();

  fireEvent.press(screen.getByRole("button", { name: "Choose on the map" }));
  fireEvent(await screen.findByTestId("map"), "layout", {
    nativeEvent: { layout: { width: 358, height: 380 } },
  });
  fireEvent.press(screen.getByTestId("map-view"), {
    nativeEvent: { coordinate: { latitude: -37.81234567, longitude: 144.9 } },
  });
  fireEvent.press(screen.getByRole("button", { name: "Use this pin" }));
  expect(field).toHaveDisplayValue("-37.812346, 144.9");
});
