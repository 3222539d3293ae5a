import { expect, it } from "@jest/globals";
import { renderRouter, screen, userEvent } from "expo-router/testing-library";

it("starts a new phone at Sign-in, which also asks for the server's address", async () => {
  renderRouter("./app");
  await userEvent.paste(
    await screen.findByLabelText("E-mail", {}, { timeout: 60_000 }),
    "vendor@example.org",
  );
  await userEvent.press(screen.getByRole("button", { name: "Send code" }));
  await screen.findByText("Server address must not be empty");
  expect(screen.getByLabelText("E-mail").props.value).toBe("vendor@example.org");
});
