import type { ReactNode } from "react";
import { TextInput, View } from "react-native";

import { useColors } from "@/hooks/use-colors";
import { limits } from "@/shared/limits";

import { IconButton } from "./button";
import { Icon } from "./icon";

interface SearchBarProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBar({ label, value, onChangeText }: SearchBarProps): ReactNode {
  const colors = useColors();
  return (
    <View className="flex-row items-center rounded-xl border border-outline bg-surface pl-3">
      <Icon name="magnify" size={20} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        maxLength={limits.name_length}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 px-2 text-[1rem] text-foreground web:outline-none web:placeholder:text-muted"
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          variant="quiet"
          label="Clear search"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
