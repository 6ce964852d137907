const fs = require("node:fs");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier");
const { defineConfig, globalIgnores } = require("eslint/config");

const TESTS = ["**/*.test.ts", "**/*.test.tsx", "e2e/**", "testing/**"];

// Top to bottom. A layer may import those below it, and never those above.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "queries",
  "stores",
  "lib",
  "platform",
  "theme",
];

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  LAYERS.slice(0, index + 1).map((above) => ({
    target: `./client/${layer}`,
    from: `./client/${above}`,
    except: above === "navigation" ? ["./types.ts", "./adminTypes.ts"] : [],
    message: `Imports run down: ${LAYERS.join(", ")}.`,
  })),
);

const areaZones = ["client/screens", "server/areas"].flatMap((parent) =>
  fs.readdirSync(`${__dirname}/${parent}`).map((area) => ({
    target: `./${parent}/${area}`,
    from: `./${parent}`,
    except: [`./${area}`],
    message: "Areas do not import each other. Move what they share down a layer.",
  })),
);

const rootZones = [
  { target: "./client", from: ["./server", "./testing"] },
  { target: "./server", from: ["./client", "./testing"] },
  { target: "./shared", from: ["./client", "./server", "./testing"] },
].map((zone) => ({ ...zone, message: "Client and server meet only in shared/." }));

const apiZone = {
  target: ["./client/navigation", "./client/screens", "./client/components", "./client/hooks"],
  from: "./client/queries/api.ts",
  message: "Only client/queries calls the API.",
};

module.exports = defineConfig([
  globalIgnores(["dist", "data", "data-demo", "android", "ios", ".expo", "test-results"]),
  expo,
  prettier,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    // tsc checks these for the source, and much faster.
    rules: { "import/namespace": "off", "import/no-named-as-default-member": "off" },
  },
  {
    files: ["*.js", "**/*.mjs"],
    languageOptions: { globals: { __dirname: "readonly", process: "readonly" } },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-namespace": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...areaZones, ...rootZones, apiZone] },
      ],
    },
  },
  {
    files: ["client/**", "shared/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        { name: "zod", message: "Import zod/v3: version 4 adds 100 KB to the first download." },
        { name: "@expo/vector-icons", message: "Use the Icon component: this barrel brings 19 fonts." },
        { name: "dayjs/plugin/timezone", message: "Use the offsets in the server's replies." },
      ],
      "no-restricted-globals": [
        "error",
        { name: "Intl", message: "Hermes's Intl is incomplete. Use shared/time." },
      ],
      "no-restricted-properties": [
        "error",
        ...["toLocaleString", "toLocaleDateString", "toLocaleTimeString", "toSorted"].map((property) => ({
          property,
          message: "Hermes lacks this, or gets it wrong.",
        })),
      ],
    },
  },
  // These guard what Metro inlines into the app. Build-time code reads the environment as Node does.
  {
    ignores: ["client/**", "shared/**"],
    rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
  },
  { files: TESTS, rules: { "@typescript-eslint/no-require-imports": "off" } },
]);
