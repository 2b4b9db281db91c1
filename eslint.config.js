import expo from "eslint-config-expo/flat.js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import { require as requireTypeScript } from "tsx/cjs/api";
import typescript from "typescript-eslint";
import { stateNamesRule } from "./scripts/stateNamesRule.js";

const { noRawText } = requireTypeScript(
  "./scripts/lint/noRawText.ts",
  import.meta.url,
);

const TESTS = ["**/*.{test,spec}.{js,ts,tsx}", "{backend,frontend}/test/**"];

// A later block replaces a rule's options and does not add to them, so each lists all its bans.
const banImports = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: {
    "@typescript-eslint/no-restricted-imports": ["error", { patterns }],
  },
});

const banSyntax = (files, ignores, message, selectors) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: {
    "no-restricted-syntax": [
      "error",
      ...selectors.map((selector) => ({ selector, message })),
    ],
  },
});

const otherWorkspace = {
  regex:
    "^@gym/(backend|frontend|staff)|^(\\.\\./)+(backend|door|frontend|staff|contract)/(src|test|db)/",
  message: "Workspaces share code only through @gym/contract.",
};
const doorProgram = {
  regex: "^@gym/door",
  message: "Only the command line and the sandbox run the door program.",
};
const nodeModule = { regex: "^node:", message: "The contract does no I/O." };
const farClimb = {
  regex: "^(\\.\\./){3}",
  message: "Use the alias: # on the server, @/ in the app and the back office.",
};
const foreignRepository = {
  regex: "^(\\.\\./)+[^.].*/\\w*repository$",
  message: "Call the other feature's service, not its repository.",
};
const anyRepository = {
  regex: "^\\..*repository$",
  message: "A controller calls a service, never a repository.",
};
const controller = {
  regex: "^\\..*controller$",
  message: "Imports run controller → service → repository.",
};
const service = {
  ...controller,
  regex: "^\\..*service$",
  allowTypeImports: true,
};
const axios = {
  regex: "^axios",
  message: "Reach the server through a service in api/.",
};

/** The server's areas, and those below each that it may import. docs/architecture.md draws them. */
const AREAS_BELOW = {
  platform: [],
  gateway: [],
  gyms: [],
  members: ["gyms"],
  door: ["members", "gyms"],
  habits: ["members"],
  booking: ["door", "members", "gyms"],
  office: ["booking", "habits", "door", "members", "gyms"],
  sandbox: ["office", "booking", "habits", "door", "members", "gyms"],
  main: [
    "gateway",
    "sandbox",
    "office",
    "booking",
    "habits",
    "door",
    "members",
    "gyms",
  ],
};

const layer = (name, Name) => `{${name},*${Name}}.ts`;

function areaRules([area, below]) {
  const allowed = ["platform/.+", "seed/.+", "events", ...below].join("|");
  const always = [
    otherWorkspace,
    farClimb,
    foreignRepository,
    ...(area === "sandbox" || area === "main" ? [] : [doorProgram]),
    {
      regex: `^#(?!(${allowed})$)`,
      message: `${area} imports only #platform/… and the public files of: ${below.join(", ") || "no area"}.`,
    },
  ];
  const kinds = [
    ["*.ts", []],
    [layer("controller", "Controller"), [anyRepository]],
    [layer("service", "Service"), [controller]],
    [layer("repository", "Repository"), [controller, service]],
  ];
  // A relative path must not climb out of the area, so each depth has its own limit.
  return [0, 1, 2].flatMap((depth) => {
    const folder = `backend/src/${area}/${"*/".repeat(depth)}`;
    const outOfArea = {
      regex: `^(\\.\\./){${depth + 1}}`,
      message: "Import another area through its public file, such as #members.",
    };
    return kinds.map(([file, bans]) =>
      banImports([folder + file], [...always, outOfArea, ...bans]),
    );
  });
}

const importDirections = [
  banImports(["{door,frontend,staff}/src/**"], [otherWorkspace, farClimb]),
  banImports(["contract/src/**"], [otherWorkspace, farClimb, nodeModule]),
  banImports(
    ["frontend/src/**"],
    [otherWorkspace, farClimb, axios],
    ["frontend/src/api/**"],
  ),
  ...Object.entries(AREAS_BELOW).flatMap(areaRules),
  banImports(
    ["backend/src/main/cli.ts"],
    [
      {
        regex:
          "^(?!node:|@gym/contract/platform/durations$|#platform/(paths|config/startupError)$)",
        allowTypeImports: true,
        message:
          "Use import() in the command, so that a door loads none of the server.",
      },
    ],
  ),
  {
    files: ["backend/src/main/*.ts"],
    ignores: ["backend/src/main/sandbox.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        { name: "#sandbox", message: "Production never loads the sandbox." },
      ],
    },
  },
];

const COLOUR = "/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i";
const COLOURS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  "Property[key.name=/color$/i] > Literal[value=/^(white|black|gr[ae]y|red|green|blue)$/]",
];

const TEXT_PROP =
  "/^(aria-label|alt|label|title|subtitle|overline|intro|done|empty|message|yes|no|detail|unit|placeholder|.+(Label|Text|Hint))$/";
const WORDS =
  ":matches(Literal[value=type(string)][value=/[a-z]{2}/i], TemplateLiteral:has(> TemplateElement[value.raw=/[a-z]{2}/i]))";
const TEXT_PLACES = [
  ":matches(JSXElement, JSXFragment) > JSXExpressionContainer",
  `JSXAttribute[name.name=${TEXT_PROP}]`,
  `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer`,
  `Property[key.name=${TEXT_PROP}]`,
];
const BARE_TEXT = [
  "JSXText[value=/[a-z]/i]",
  ...TEXT_PLACES.flatMap((place) => [
    `${place} > ${WORDS}`,
    `${place} > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
  ]),
];

export default defineConfig(
  globalIgnores([
    "**/{dist,.cache,.data,.expo,test-results,playwright-report}/",
    "frontend/{ios,android}/",
  ]),
  {
    files: ["frontend/**/*.{js,ts,tsx}"],
    extends: [expo],
    // tsc checks these, and far sooner.
    rules: {
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "@typescript-eslint/no-redeclare": "off",
    },
  },
  {
    files: ["frontend/test/**", "frontend/**/*.test.js"],
    // Jest supplies its globals, and an undefined name fails the test anyway.
    rules: { "no-undef": "off" },
  },
  {
    files: ["staff/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "max-lines": ["error", 400],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Metro's assets, Jest's mocks and Expo's config files are loaded with require().
    files: ["frontend/**/*.{js,ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["{*/src,scripts,bench}/**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/no-floating-promises": [
        "error",
        // Redux Toolkit's own promises never reject.
        { allowForKnownSafePromises: ["SafePromise"] },
      ],
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: false },
      ],
    },
  },
  {
    files: ["frontend/src/**/*.tsx"],
    ignores: TESTS,
    plugins: { app: { rules: { "no-raw-text": noRawText } } },
    rules: { "app/no-raw-text": "error" },
  },
  {
    files: ["*/src/**/*.{ts,tsx}"],
    ignores: TESTS,
    plugins: { membership: { rules: { "no-state-names": stateNamesRule } } },
    rules: { "membership/no-state-names": "error" },
  },
  importDirections,
  banSyntax(
    ["{frontend,staff}/src/**"],
    ["**/theme/**", "**/theme.ts"],
    "Colours come from the theme.",
    COLOURS,
  ),
  banSyntax(
    ["staff/src/office/**"],
    ["**/theme.ts"],
    'Write texts as t("English", "日本語"), and take colours from the theme.',
    [...COLOURS, ...BARE_TEXT],
  ),
  banSyntax(
    ["backend/src/**"],
    ["backend/src/{platform/time,sandbox,gateway/example}/**"],
    "Time is an argument: ask the injected clock.",
    [
      "MemberExpression[object.name=/^Date(Time)?$/][property.name='now']",
      "NewExpression[callee.name='Date'][arguments.length=0]",
    ],
  ),
);
