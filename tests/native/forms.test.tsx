import { expect, it, jest } from "@jest/globals";
import { Picker } from "@react-native-picker/picker";
import { fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { z } from "zod";

import { AmountField, amountText } from "@/components/ui/form/amount-field";
import { DateField, PickerField } from "@/components/ui/form/fields";
import { FormSheet } from "@/components/ui/form/form-sheet";
import { ThemeProvider } from "@/components/ui/theme-provider";

const methods = [
  { value: "cash", label: "Cash" },
  { value: "external", label: "External terminal" },
];

function openForm(onSubmit = jest.fn()) {
  const onClose = jest.fn();
  render(
    <ThemeProvider>
      <FormSheet
        title="Top-up"
        submitLabel="Save"
        schema={z.object({
          amount: amountText("EUR", { max_minor: 100_000 }),
          method: z.string(),
          day: z.string(),
        })}
        initialValues={{ amount: "", method: "cash", day: "2027-07-02" }}
        {...{ onSubmit, onClose }}
      >
        <AmountField name="amount" label="Amount" currency="EUR" />
        <PickerField name="method" label="Method" options={methods} />
        <DateField name="day" label="Day" />
      </FormSheet>
    </ThemeProvider>,
  );
  return { onSubmit, onClose };
}

const press = (name) => userEvent.press(screen.getByRole("button", { name }));
const typeAmount = (text) => userEvent.paste(screen.getByLabelText("Amount"), text);

it("takes a method and a day from the phone's own pickers", async () => {
  const { onSubmit, onClose } = openForm();
  await typeAmount("4,50");

  if (Platform.OS === "ios") await press("Method, Cash");
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "external");
  if (Platform.OS === "ios") await press("Done");

  await press("Day, Fri 2 Jul 2027");
  fireEvent(
    screen.UNSAFE_getByType("DateTimePicker"),
    "change",
    { type: "set" },
    new Date(2027, 6, 4, 23, 30),
  );
  if (Platform.OS === "ios") await press("Done");

  await press("Save");
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSubmit.mock.calls).toEqual([[{ amount: 450, method: "external", day: "2027-07-04" }]]);
});

it("asks what an ambiguous amount means, and names the limit", async () => {
  const { onSubmit } = openForm();
  await typeAmount("1,200");
  await press("Save");
  await screen.findByText("Do you mean €1.20 or €1,200.00?");
  await press("€1,200.00");
  await screen.findByText("Amount must be at most €1,000.00");
  expect(onSubmit).not.toHaveBeenCalled();
});

it("saves once for two submits, and keeps what was typed when the save fails", async () => {
  let fail;
  const { onSubmit, onClose } = openForm(jest.fn(() => new Promise((_, reject) => (fail = reject))));
  await typeAmount("20");
  fireEvent(screen.getByLabelText("Amount"), "submitEditing");
  fireEvent(screen.getByLabelText("Amount"), "submitEditing");
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  fail(new Error("Needs connection"));

  await screen.findByText("Needs connection");
  expect(onSubmit).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText("Amount").props.value).toBe("20");

  await press("Close");
  await screen.findByText("Discard your changes?");
  expect(onClose).not.toHaveBeenCalled();
  await press("Discard");
  expect(onClose).toHaveBeenCalled();
});
