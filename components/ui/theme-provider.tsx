import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, PaperProvider } from "react-native-paper";

import { palettes, type Scheme } from "@/constants/theme";
import { useScheme } from "@/hooks/use-appearance";

function paperTheme(scheme: Scheme): MD3Theme {
  const [base, colors] = [scheme === "dark" ? MD3DarkTheme : MD3LightTheme, palettes[scheme]];
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors["on-fill"],
      primaryContainer: colors["primary-soft"],
      onPrimaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.foreground,
      surface: colors.surface,
      onSurface: colors.foreground,
      surfaceVariant: colors["muted-soft"],
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.foreground,
      inverseOnSurface: colors.background,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      onError: colors["on-fill"],
      backdrop: colors.scrim,
    },
  };
}

function navigationTheme(scheme: Scheme): typeof DefaultTheme {
  const { primary, background, surface, foreground, border, error } = palettes[scheme];
  return {
    ...(scheme === "dark" ? DarkTheme : DefaultTheme),
    colors: { primary, background, card: surface, text: foreground, border, notification: error },
  };
}

/** Gives class names their colours. A `Modal` needs its own, as a browser draws it outside the app's root. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
  const scheme = useScheme();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(Object.entries(palettes[scheme]).map(([name, hex]) => [`--color-${name}`, hex])),
      ),
    [scheme],
  );
  return <View style={[{ flex: 1 }, variables]}>{children}</View>;
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useScheme();
  const themes = useMemo(
    () => ({ paper: paperTheme(scheme), navigation: navigationTheme(scheme) }),
    [scheme],
  );
  return (
    <ThemeScope>
      <PaperProvider theme={themes.paper}>
        <NavigationTheme value={themes.navigation}>{children}</NavigationTheme>
      </PaperProvider>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
    </ThemeScope>
  );
}
