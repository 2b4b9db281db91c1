import expo from "eslint-config-expo/flat.js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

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
    "^@gym/(backend|frontend|staff)|^(\\.\\./)+(backend|frontend|staff|contract)/(src|test|db)/",
  message: "Workspaces share code only through @gym/contract.",
};
const nodeModule = { regex: "^node:", message: "The contract does no I/O." };
const sandbox = {
  regex: "^\\..*/sandbox/",
  message: "Production never loads sandbox/; only the command line imports it.",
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

const feature = [otherWorkspace, sandbox, foreignRepository];
const SANDBOX_USERS = ["backend/src/{cli.ts,cli/**,sandbox/**}"];
const layer = (name, Name) => [`backend/src/**/{${name},*${Name}}.ts`];

const importDirections = [
  banImports(["{backend,frontend,staff}/src/**"], [otherWorkspace]),
  banImports(["contract/src/**"], [otherWorkspace, nodeModule]),
  banImports(
    ["frontend/src/**"],
    [otherWorkspace, axios],
    ["frontend/src/api/**"],
  ),
  banImports(["backend/src/**"], feature),
  banImports(SANDBOX_USERS, [otherWorkspace, foreignRepository]),
  banImports(layer("controller", "Controller"), [
    otherWorkspace,
    sandbox,
    anyRepository,
  ]),
  banImports(layer("service", "Service"), [...feature, controller]),
  banImports(layer("repository", "Repository"), [
    ...feature,
    controller,
    service,
  ]),
];

const COLOUR = "/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i";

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
  importDirections,
  banSyntax(
    ["{frontend,staff}/src/**"],
    ["**/theme/**", "**/theme.ts"],
    "Colours come from the theme.",
    [
      `Literal[value=${COLOUR}]`,
      `TemplateElement[value.raw=${COLOUR}]`,
      "Property[key.name=/color$/i] > Literal[value=/^(white|black|gr[ae]y|red|green|blue)$/]",
    ],
  ),
  banSyntax(
    ["backend/src/**"],
    ["backend/src/{time,sandbox}/**"],
    "Time is an argument: ask the injected clock.",
    [
      "MemberExpression[object.name=/^Date(Time)?$/][property.name='now']",
      "NewExpression[callee.name='Date'][arguments.length=0]",
    ],
  ),
);
