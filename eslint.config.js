import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import ts from "typescript-eslint";

const tests = ["**/*.test.{ts,tsx}", "test/**"];
const workspace = (name) => [`@shelfpark/${name}`, `@shelfpark/${name}/**`, `**/${name}/src/**`];
const dev = [...workspace("dev"), "**/dev/**", "**/test/**"];
const notInApp = [...dev, ...workspace("server")];
const notInServer = [...dev, ...workspace("app")];

function forbidImports(files, group) {
  const patterns = [{ group, message: "Imports run one way: see docs/architecture.md." }];
  return { files, ignores: tests, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

const message = "Phones lack this. Browser-only code belongs in app/src/services/platform/.";
const browserGlobals = ["document", "window", "localStorage", "indexedDB", "navigator", "crypto"];
const missingIntl = [
  "Segmenter",
  "DisplayNames",
  "PluralRules",
  "RelativeTimeFormat",
  "ListFormat",
];

export default defineConfig(
  { ignores: ["**/dist", "**/.expo", ".data", "test-results"] },
  js.configs.recommended,
  ts.configs.strict,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "max-lines": ["error", 300],
    },
  },
  { files: tests, rules: { "@typescript-eslint/no-non-null-assertion": "off" } },
  {
    files: ["app/**/*.js", "**/*.cjs"],
    languageOptions: { sourceType: "commonjs" },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["{app,dev/app}/**/*.{ts,tsx}"], ...reactHooks.configs.flat.recommended },
  forbidImports(["contract/**"], [...notInApp, ...workspace("app")]),
  forbidImports(["app/**"], notInApp),
  forbidImports(["app/src/{api,services,components,utils}/**"], [...notInApp, "**/screens/**"]),
  forbidImports(["server/**"], notInServer),
  forbidImports(["server/src/routes/**"], [...notInServer, "**/models/**"]),
  forbidImports(["server/src/services/**"], [...notInServer, "**/routes/**"]),
  forbidImports(["server/src/models/**"], [...notInServer, "**/routes/**", "**/services/**"]),
  {
    files: ["{app,contract}/**/*.{ts,tsx}"],
    ignores: [...tests, "app/src/services/platform/**"],
    rules: {
      "no-restricted-globals": ["error", ...browserGlobals.map((name) => ({ name, message }))],
      "no-restricted-properties": [
        "error",
        ...missingIntl.map((property) => ({ object: "Intl", property, message })),
        { property: "toSorted", message },
        { object: "Alert", property: "alert", message: "A browser shows nothing. Use Dialog." },
      ],
    },
  },
  {
    files: ["app/src/**/*.tsx"],
    ignores: tests,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colours live in app/src/constants/.",
        },
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.value=/./][expression.raw!='null'])",
          message: "A phone fails on text, even a space, outside <Text>.",
        },
      ],
    },
  },
);
