import { fireEvent, screen } from "@testing-library/react-native";

type Name = string | RegExp;

export async function press(name: Name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Types into each field, by its label. */
export async function fill(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function see(text: Name) {
  expect(await screen.findByText(text)).toBeVisible();
}
