import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { TextField } from "./TextField";

test("a screen reader is told of an error, once, and not of a hint", () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
  render(<TextField label="Name" hint="As others know you" />);
  expect(screen.getByText("As others know you").props.accessibilityLiveRegion).toBeUndefined();
  screen.rerender(<TextField label="Name" error="Fill this in" />);
  screen.rerender(<TextField label="Name" error="Fill this in" value=" " />);
  expect({
    announced: announce.mock.calls.map(([text]) => text),
    live: screen.getByText("Fill this in").props.accessibilityLiveRegion,
  }).toEqual(
    Platform.select<object>({
      ios: { announced: ["Name: Fill this in"] },
      android: { announced: [], live: "polite" },
    }),
  );
});
