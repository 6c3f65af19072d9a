const { PALETTES } = require("./constants/palettes");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: {
    // `ThemedRoot` assigns the active palette to these variables.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
  },
};
