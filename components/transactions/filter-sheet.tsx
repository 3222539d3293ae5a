import { useFormikContext } from "formik";
import type { ReactNode } from "react";

import { useApiQuery } from "@/hooks/use-api";
import { useWorkplace } from "@/hooks/use-phone";
import { limits } from "@/shared/limits";

import { dayAndTimeOf, dotted } from "../organise/words";
import { DateField, PickerField } from "../ui/form/fields";
import { Form, SubmitButton } from "../ui/form/form";
import { Select } from "../ui/form/select";
import { optionsOf } from "../ui/options";
import { Sheet } from "../ui/sheet";
import { statusNames, typeNames } from "./describe";
import { type FilterForm, filterForm } from "./filters";

interface FilterSheetProps {
  filters: FilterForm;
  onApply(filters: FilterForm): void;
  onClose(): void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactNode {
  function apply(chosen: FilterForm): void {
    onApply(chosen);
    onClose();
  }
  return (
    <Form schema={filterForm} initialValues={filters} onSubmit={apply}>
      <Sheet title="Filter" onClose={onClose} footer={<SubmitButton label="Show transactions" />}>
        <PickerField name="type" label="Type" options={optionsOf({ "": "Any type", ...typeNames })} />
        <PickerField name="status" label="Status" options={optionsOf({ "": "Any status", ...statusNames })} />
        <StallAndShift />
        <DateField name="from_day" label="First day" />
        <DateField name="to_day" label="Last day" />
      </Sheet>
    </Form>
  );
}

function StallAndShift(): ReactNode {
  const event_id = useWorkplace().event.id;
  const { values, setValues } = useFormikContext<FilterForm>();
  const { stall_id } = values;
  const stalls = useApiQuery("listStalls", { event_id }).data?.stalls ?? [];
  const shifts =
    useApiQuery(
      "listShifts",
      { event_id, stall_id, limit: limits.page_size_max },
      { enabled: stall_id !== "" },
    ).data?.shifts ?? [];
  return (
    <>
      <Select
        label="Stall"
        options={[
          { value: "", label: "Any stall" },
          ...stalls.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={stall_id}
        onChange={(chosen) => void setValues({ ...values, stall_id: chosen, shift_id: "" })}
      />
      <PickerField
        name="shift_id"
        label="Shift"
        hint={stall_id ? undefined : "Choose a stall to see its shifts."}
        options={[
          { value: "", label: "Any shift" },
          ...shifts.map(({ id, opened_at, vendor_email }) => ({
            value: id,
            label: dotted(dayAndTimeOf(opened_at), vendor_email),
          })),
        ]}
      />
    </>
  );
}
