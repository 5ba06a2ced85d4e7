const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const { readdirSync } = require("node:fs");

/** The app's folders, top first. Each imports only from those after it. */
const LAYERS = [
  "app",
  "components",
  "hooks",
  "providers",
  "stores",
  "services",
  "content",
  "constants",
  "contract",
];
/**
 * The server's layers and their shared folders, top first. A folder imports only from the layers
 * after its own, and from the folders listed after it. An unlisted folder counts as first in its
 * layer, and no other folder of that layer may import it.
 */
const SERVER_LAYERS = {
  features: ["deletion", "community", "places", "addresses", "accounts", "plans", "records"],
  services: ["notices", "push", "reports", "blocks"],
  infrastructure: ["http", "identity", "database"],
};
const SERVER_CORE_TYPES = ["server/context", "server/contentKind", "server/dependencies"];
const SERVER_HELPERS = ["clock", "digest", "exit"].map((name) => `server/infrastructure/${name}`);
const TESTS = ["__tests__/**", "e2e/**", "test-utils/**"];
const PHONE_CODE = ["index.tsx", "Root.tsx", ...[...LAYERS, "device"].map((name) => `${name}/**`)];

const noReact = {
  regex: "^(react$|react-native|expo|@expo|@react-native)",
  allowTypeImports: true,
  message: "This folder also runs outside React Native.",
};
const noParentPaths = { regex: "^\\.\\./", message: "Import through @/." };

function mayImport(files, folders, ...morePatterns) {
  const direction = {
    regex: `^@/(?!(${folders.join("|")})(/|$))`,
    message: `This code imports only from ${folders.join(", ")}.`,
  };
  const patterns = [direction, noParentPaths, ...morePatterns];
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function layerRule(layer, index) {
  const isPlain = index >= LAYERS.indexOf("services");
  const below = LAYERS.slice(index);
  return isPlain
    ? mayImport([`${layer}/**`], below, noReact)
    : mayImport([`${layer}/**`], [...below, "assets"]);
}

function createServerFolderRule(layer, folder) {
  const layers = Object.keys(SERVER_LAYERS);
  const lowerLayers = layers.slice(layers.indexOf(layer) + 1).map((name) => `server/${name}`);
  const sharedFolders = SERVER_LAYERS[layer];
  const folders = [folder, ...sharedFolders.slice(sharedFolders.indexOf(folder) + 1)];
  const allowedPaths = [
    ...folders.map((name) => `server/${layer}/${name}`),
    ...lowerLayers,
    ...(layer === "infrastructure" ? SERVER_HELPERS : SERVER_CORE_TYPES),
    "content",
    "contract",
  ];
  return mayImport([`server/${layer}/${folder}/**`], allowedPaths, noReact);
}

function createServerLayerRules(layer) {
  return readdirSync(`${__dirname}/server/${layer}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => createServerFolderRule(layer, entry.name));
}

/** Files at the top of a directory reach its folders through "./", which `mayImport` can't see. */
function restrictFileImports(modulePaths, allowedPaths) {
  const files = modulePaths.map((modulePath) => `${modulePath}.ts`);
  const except = [...files, ...allowedPaths].map((allowedPath) =>
    allowedPath.replace("server/", ""),
  );
  const zones = [{ target: "server", from: "server", except }];
  return {
    files,
    rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones }] },
  };
}

const notInHermes = "Hermes, the phone's engine, lacks this.";
const ITERATOR_HELPER = "/^(map|filter|reduce|flatMap|forEach|some|every|find|take|drop|toArray)$/";

const BROWSER_PROP = "/^(tabIndex|dataSet|className|hrefAttrs|onClick|onKeyDown|onMouse[A-Z].*)$/";
const BROWSER_KEY = "/^(web|wordBreak|overflowWrap|whiteSpace|textOverflow|touchAction)$/";
const BROWSER_ONLY_SYNTAX = [
  `JSXAttribute[name.name=${BROWSER_PROP}]`,
  `Property[key.name=${BROWSER_KEY}]`,
  'Property[key.name="minWidth"][value.value=0]',
  'BinaryExpression[left.property.name="OS"][right.value="web"]',
].map((selector) => ({ selector, message: "Only a browser needs this. Put it in dev/." }));

/** React Native's components, and the wrapper in components/ui/ that replaces them. */
const WRAPPED_COMPONENTS = Object.entries({
  TextInput: "AppTextInput",
  "Pressable|Touchable[A-Z].*": "Touchable",
}).map(([pattern, wrapper]) => ({
  selector: `JSXOpeningElement[name.name=/^(${pattern})$/]`,
  message: `Use ${wrapper} from components/ui/.`,
}));

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "**/expo-env.d.ts", "test-results"] },
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    // The type check covers these, far faster.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  ...LAYERS.map(layerRule),
  mayImport(["index.tsx", "Root.tsx"], ["Root", "device", "providers", "services"]),
  mayImport(["device/**"], ["device", "assets", ...LAYERS.slice(1)]),
  mayImport(["server/**"], ["server", "content", "contract"], noReact),
  ...Object.keys(SERVER_LAYERS).flatMap(createServerLayerRules),
  restrictFileImports(SERVER_CORE_TYPES, ["server/infrastructure"]),
  restrictFileImports(SERVER_HELPERS, []),
  {
    files: PHONE_CODE,
    rules: {
      "no-console": "error",
      "no-restricted-properties": [
        "error",
        { object: "Intl", property: "Segmenter", message: notInHermes },
        { object: "Intl", property: "RelativeTimeFormat", message: notInHermes },
        { object: "Object", property: "groupBy", message: notInHermes },
        { object: "Map", property: "groupBy", message: notInHermes },
        { property: "toSorted", message: notInHermes },
        { object: "Alert", property: "alert", message: "Use confirm() from stores/ui/dialogs." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: `MemberExpression[property.name=${ITERATOR_HELPER}] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]`,
          message: `Iterator helpers: ${notInHermes} Spread into an array first.`,
        },
        {
          selector:
            "JSXElement[openingElement.name.name!=/^(AppText|Footnote)$/] > JSXExpressionContainer > Literal",
          message: "A phone cannot render a string outside AppText.",
        },
        ...BROWSER_ONLY_SYNTAX,
        ...WRAPPED_COMPONENTS,
      ],
    },
  },
]);
