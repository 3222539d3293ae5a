const defaults = require("tailwindcss/defaultTheme");

const { colors } = require("./theme.config");

const rem = (px) => `${px / 16}rem`;
const type = (size_px, line_px) => [rem(size_px), rem(line_px)];

/** Only text is sized in rem, so a browser's large text behaves as a phone's does. */
const inPixels = (scale) =>
  Object.fromEntries(
    Object.entries(scale).map(([step, size]) => [
      step,
      size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
    ]),
  );

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./{app,components}/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    spacing: inPixels(defaults.spacing),
    borderRadius: inPixels(defaults.borderRadius),
    fontSize: {
      xs: type(12, 16),
      sm: type(13, 18),
      base: type(15, 21),
      lg: type(17, 23),
      xl: type(20, 26),
      "2xl": type(24, 30),
      "3xl": type(28, 34),
      "4xl": type(36, 42),
      "5xl": type(48, 56),
      "6xl": type(60, 68),
    },
    extend: {
      colors: Object.fromEntries(Object.keys(colors).map((name) => [name, `var(--color-${name})`])),
    },
  },
};
