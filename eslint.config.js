const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const globals = require("globals");

const SHIPPED_FILES = ["index.tsx", "{app,components,constants,hooks,lib,modules}/**/*.{ts,tsx}"];
const UI_FILES = ["{app,components}/**/*.tsx"];
const TEST_FILES = ["{tests,e2e}/**"];

const UNSHIPPED_IMPORTS = ["@/dev/*", "@/tests/*", "@/e2e/*", "@/scripts/*"];
const DEVICE_IMPORTS = ["@/lib/device/*"];
const REACT_LAYER_IMPORTS = ["@/app/*", "@/components/*", "@/hooks/*"];

function forbidImports(files, group) {
  const message = "Imports point from app to components to hooks to lib; see docs/architecture.md.";
  return {
    files,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: [...UNSHIPPED_IMPORTS, "../*", ...group], message }] },
      ],
    },
  };
}

const HERMES_MESSAGE = "Hermes lacks this, or implements it differently on iOS.";
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { property: "formatRange" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  {
    object: "Intl",
    allowProperties: ["Collator", "DateTimeFormat", "NumberFormat", "PluralRules"],
  },
];

const RESTRICTED_SYNTAX = [
  {
    selector: "JSXOpeningElement[name.name=/^(Pressable|TextInput)$/]",
    message: "A keyboard reaches this behind the app lock; use AppPressable or AppTextInput.",
  },
  {
    selector: "Literal[value=/(?=.*\\bshrink\\b)(?=.*\\bgrow\\b)(?=.*\\bbasis-)/]",
    message:
      "Yoga ignores the basis of a lone child that grows and shrinks; replace shrink with max-w-full.",
  },
  {
    selector: "ImportDeclaration[source.value='date-fns'][importKind='value']",
    message: "Metro bundles and evaluates the whole index; import from date-fns/<function>.",
  },
  {
    selector:
      "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
    message: "Hermes lacks iterator helpers; spread the iterator into an array.",
  },
  {
    selector:
      "JSXAttribute[name.name=/[cC]lassName$/] Literal[value=/(^|\\s)-?(m[lr]-|p[lr]-|left-|right-|border-[lrse](-|\\s|$)|rounded-[lr]-|text-(left|right|start|end)|rtl:|ltr:|tabular-nums)/]",
    message:
      "This class does not mirror on a phone; use ps-, pe-, ms-, me-, start-, end- or AppText.",
  },
  {
    selector:
      "JSXOpeningElement[name.object.name='Animated'] > JSXAttribute[name.name='className']",
    message: "Animated components ignore className; use style.",
  },
];

module.exports = defineConfig([
  { ignores: ["android", "ios", "build", "dev/dist", "**/.expo", "test-results"] },
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
      // These parse every imported package; tsc reports the same faults.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": ["error", ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: UI_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "(aria-|spoken|accessibility)?([lL]abel|[hH]int)",
              "(sub)?title",
              "(error)?[mM]essage",
              "description",
              "placeholder",
            ],
          },
          // Color tokens, and strings without letters.
          words: { exclude: ["brand", "[a-z]+[A-Z]\\w+", "[^A-Za-z]+"] },
          callees: { exclude: ["t", "format[A-Z]\\w*"] },
        },
      ],
    },
  },
  // The control panel edits the fakes, which are mutable objects.
  { files: ["dev/panel/**"], rules: { "react-hooks/immutability": "off" } },
  forbidImports(["index.tsx"], []),
  forbidImports(["app/**"], DEVICE_IMPORTS),
  forbidImports(["components/**"], [...DEVICE_IMPORTS, "@/app/*"]),
  forbidImports(["hooks/**"], [...DEVICE_IMPORTS, "@/app/*", "@/components/*"]),
  forbidImports(
    ["{lib,constants}/**"],
    [...DEVICE_IMPORTS, ...REACT_LAYER_IMPORTS, "/react", "/react-native"],
  ),
  forbidImports(["lib/device/**", "modules/**"], REACT_LAYER_IMPORTS),
]);
