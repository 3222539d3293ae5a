/** Every colour of the app. NativeWind, `useColors` and Paper all read this file. */
const colors = {
  background: { light: "#F8FAF7", dark: "#0D1B2A" },
  surface: { light: "#FFFFFF", dark: "#152233" },
  foreground: { light: "#111827", dark: "#EEF2F0" },
  muted: { light: "#5B6472", dark: "#9AAEAB" },
  "muted-soft": { light: "#EDF1EE", dark: "#1F3044" },
  border: { light: "#E0E9E3", dark: "#243547" },
  /** The edge of a field, which has to be found in sunlight. */
  outline: { light: "#84928A", dark: "#61768A" },
  scrim: { light: "#0D1B2A80", dark: "#000000A6" },

  /** Text on any of the five tones below. */
  "on-fill": { light: "#FFFFFF", dark: "#0D1B2A" },
  primary: { light: "#417150", dark: "#6AAF80" },
  "primary-soft": { light: "#E8F2E3", dark: "#1A3335" },
  success: { light: "#147A3A", dark: "#4ADE80" },
  "success-soft": { light: "#DCFCE7", dark: "#15362F" },
  warning: { light: "#92500A", dark: "#FBBF24" },
  "warning-soft": { light: "#FEF3C7", dark: "#353022" },
  error: { light: "#B91C1C", dark: "#F87171" },
  "error-soft": { light: "#FEE7E7", dark: "#38222E" },
  info: { light: "#1D5FB0", dark: "#7DB7F5" },
  "info-soft": { light: "#E2EEFC", dark: "#182F4A" },
};

/** Figure cards keep their gradient and their white text in both schemes. */
const figures = {
  ink: "#FFFFFF",
  gradients: {
    green: ["#1B5E20", "#37823C"],
    blue: ["#0D47A1", "#1A73CC"],
    orange: ["#9A3412", "#C8500A"],
    purple: ["#4A148C", "#9333B5"],
    teal: ["#00555A", "#00808C"],
  },
};

module.exports = { colors, figures };
