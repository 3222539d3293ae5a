import { useFormikContext } from "formik";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { usePhone, useWorkplace } from "@/hooks/use-phone";
import type { ItemDetails } from "@/lib/till/menu-editor";
import { limits } from "@/shared/limits";
import { decimalText } from "@/shared/money";
import { type MenuItem, menuItem } from "@/shared/schemas/stall-work";

import { categoriesOf } from "../till/grid-layout";
import { Button } from "../ui/button";
import { Chips } from "../ui/chips";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { AmountField, amountText } from "../ui/form/amount-field";
import { TextField } from "../ui/form/fields";
import { FormSheet } from "../ui/form/form-sheet";
import { Text } from "../ui/text";
import { toast } from "../ui/toast";

interface ItemSheetProps {
  /** Null for a new one. */
  item: MenuItem | null;
  onClose(): void;
}

export function ItemSheet({ item, onClose }: ItemSheetProps): ReactNode {
  const { menu, replica, basket } = usePhone();
  const { currency } = useWorkplace().event;
  const categories = categoriesOf(useStore(replica.state, (state) => state.menu)).filter(Boolean);
  const schema = menuItem
    .pick({ name: true, category: true })
    .extend({ price_minor: amountText(currency, { min_minor: 0, max_minor: limits.charge_max_minor }) });

  async function save(typed: ItemDetails): Promise<void> {
    // "beer" joins "Beer", rather than starting a category of its own. An item's own can be respelt.
    const known = categories.find(
      (name) => name !== item?.category && name.toLowerCase() === typed.category.toLowerCase(),
    );
    const details = { ...typed, category: known ?? typed.category };
    await (item ? menu.change(item.id, details) : menu.add(details));
    const waits = basket.state.getState().lines.length > 0;
    toast(waits ? "Saved. The POS shows it after the open basket." : `${details.name} saved`);
  }

  return (
    <FormSheet
      title={item ? "Edit item" : "New item"}
      schema={schema}
      initialValues={{
        name: item?.name ?? "",
        price_minor: item ? decimalText(item.price_minor, currency) : "",
        category: item?.category ?? "",
      }}
      submitLabel="Save"
      onSubmit={save}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoFocus={!item} />
      <AmountField name="price_minor" label="Price" currency={currency} />
      <CategoryField categories={categories} />
      {item && <PlaceButtons item_id={item.id} />}
      {item && <DeleteButton item={item} onDeleted={onClose} />}
    </FormSheet>
  );
}

function CategoryField({ categories }: { categories: string[] }): ReactNode {
  const { values, setFieldValue } = useFormikContext<{ category: string }>();
  return (
    <View>
      <TextField name="category" label="Category" placeholder="Optional" />
      {categories.length > 0 && (
        <Chips
          label="Categories in use"
          options={categories.map((value) => ({ value, label: value }))}
          value={values.category}
          onChange={(category) => void setFieldValue("category", category)}
        />
      )}
    </View>
  );
}

/** Reordering for those who can't drag. It takes effect at once, as a drag does. */
function PlaceButtons({ item_id }: { item_id: string }): ReactNode {
  const { menu, replica } = usePhone();
  const items = useStore(replica.state, (state) => state.menu);
  const index = items.findIndex(({ id }) => id === item_id);
  if (index < 0) return null;
  const move = { variant: "secondary", size: "small", className: "flex-1" } as const;
  return (
    <View className="gap-1.5">
      <Text variant="label" aria-live="polite">
        Place {index + 1} of {items.length}
      </Text>
      <View className="flex-row gap-2">
        <Button
          {...move}
          icon="arrow-up"
          label="Move up"
          disabled={index === 0}
          onPress={() => menu.move(item_id, index - 1)}
        />
        <Button
          {...move}
          icon="arrow-down"
          label="Move down"
          disabled={index === items.length - 1}
          onPress={() => menu.move(item_id, index + 1)}
        />
      </View>
    </View>
  );
}

function DeleteButton({ item, onDeleted }: { item: MenuItem; onDeleted(): void }): ReactNode {
  const { menu } = usePhone();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger-soft"
        size="small"
        icon="trash-can-outline"
        label="Delete item"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        destructive
        title={`Delete ${item.name}?`}
        message="It leaves the menu for good. Past sales keep its name and price. If it has only sold out, hide it instead."
        confirmLabel="Delete"
        onConfirm={() => menu.change(item.id, { deleted: true }).then(onDeleted)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
