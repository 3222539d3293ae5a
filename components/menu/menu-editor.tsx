import { type ReactNode, useMemo, useState } from "react";
import ReorderableList, {
  type ReorderableListReorderEvent,
  reorderItems,
} from "react-native-reorderable-list";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";
import type { MenuItem } from "@/shared/schemas/stall-work";

import { counted } from "../organise/words";
import { categoryTone } from "../till/category-tone";
import { categoriesOf } from "../till/grid-layout";
import { Button } from "../ui/button";
import { Screen } from "../ui/screen";
import { EmptyState } from "../ui/states";
import { toastError } from "../ui/toast";
import { ItemRow } from "./item-row";
import { ItemSheet } from "./item-sheet";

export function MenuEditor(): ReactNode {
  const phone = usePhone();
  const stored = useStore(phone.replica.state, ({ menu }) => menu);
  /** The order that a drag left, shown until it is stored. */
  const [dropped, setDropped] = useState<MenuItem[] | null>(null);
  const [editing, setEditing] = useState<MenuItem | "new" | null>(null);
  const items = useMemo(() => dropped ?? [...stored], [dropped, stored]);
  const tinted = useMemo(() => categoriesOf(items.filter(({ hidden }) => !hidden)), [items]);

  function drop({ from, to }: ReorderableListReorderEvent): void {
    setDropped(reorderItems(items, from, to));
    void phone.menu
      .move(items[from].id, to)
      .catch(toastError)
      .finally(() => setDropped(null));
  }

  return (
    <Screen
      title="Menu"
      subtitle={items.length > 1 ? `${counted(items.length, "item")}. Drag the dots to reorder.` : undefined}
      scroll={false}
      footer={<Button icon="plus" label="Add item" onPress={() => setEditing("new")} />}
    >
      {items.length === 0 ? (
        <EmptyState
          icon="silverware-fork-knife"
          title="No items yet"
          message="Add what you sell. Each item becomes a tile on the POS."
        />
      ) : (
        <ReorderableList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ItemRow
              item={item}
              tone={item.hidden ? "muted" : categoryTone(item.category, tinted)}
              onEdit={setEditing}
            />
          )}
          onReorder={drop}
          initialNumToRender={12}
          windowSize={7}
        />
      )}
      {editing && <ItemSheet item={editing === "new" ? null : editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
