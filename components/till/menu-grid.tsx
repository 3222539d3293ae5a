import { router } from "expo-router";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { usePhone } from "@/hooks/use-phone";

import { Button } from "../ui/button";
import { Chips } from "../ui/chips";
import { EmptyState } from "../ui/states";
import { categoryTone } from "./category-tone";
import { categoriesOf, columnsIn, type GridRow, rowsOf, tile_gap_dp } from "./grid-layout";
import { MenuTile } from "./menu-tile";

/** About a screenful. A shorter menu is quicker without the category chips. */
const short_menu_items = 12;

/** No category is named with a space, since names are trimmed. */
const every_category = " ";

/** `children` stand above the tiles, and scroll with them. */
export function MenuGrid({ width_dp, children }: { width_dp: number; children: ReactNode }): ReactNode {
  const menu = useStore(usePhone().basket.state, (basket) => basket.menu);
  const columns = columnsIn(width_dp, useWindowDimensions().fontScale);
  const [chosen, setChosen] = useState(every_category);
  const categories = useMemo(() => categoriesOf(menu), [menu]);
  const filterable = menu.length > short_menu_items && categories.length > 1;
  const shown = filterable && categories.includes(chosen) ? chosen : every_category;
  const rows = useMemo(
    () => rowsOf(menu, shown === every_category ? categories : [shown], columns),
    [menu, categories, shown, columns],
  );

  function renderRow({ item: { items } }: { item: GridRow }): ReactElement {
    return (
      <View className="flex-row" style={{ gap: tile_gap_dp, paddingBottom: tile_gap_dp }}>
        {Array.from({ length: columns }, (_, column) => (
          <View key={items[column]?.id ?? column} className="flex-1">
            {items[column] && (
              <MenuTile item={items[column]} tone={categoryTone(items[column].category, categories)} />
            )}
          </View>
        ))}
      </View>
    );
  }

  const options = [every_category, ...categories].map((value) => ({
    value,
    label: value === every_category ? "All" : value || "Other",
  }));
  return (
    <View className="flex-1">
      {filterable && (
        <View className="-mt-1.5 pb-0.5">
          <Chips label="Category" options={options} value={shown} onChange={setChosen} />
        </View>
      )}
      <FlatList
        // Each category starts from its top.
        key={shown}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={<>{children}</>}
        ListEmptyComponent={NoItems}
        contentContainerClassName="grow"
        initialNumToRender={9}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </View>
  );
}

function NoItems(): ReactNode {
  return (
    <EmptyState
      icon="silverware-fork-knife"
      title="Nothing on the menu"
      message="Add what you sell, or press Amount to type a price."
      action={<Button variant="soft" label="Edit the menu" onPress={() => router.navigate("/vendor/menu")} />}
    />
  );
}
