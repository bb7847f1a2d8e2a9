const reactNativeConfig = require('@react-native/eslint-config/flat');
const boundaries = require('eslint-plugin-boundaries');

/** Feature-Sliced layers, from top to bottom. */
const LAYERS = ['app', 'pages', 'widgets', 'features', 'entities', 'shared'];
const LAYERS_WITH_SIBLING_IMPORTS = ['entities', 'shared'];

const layerPolicies = LAYERS.map((layer, index) => ({
  from: { element: { type: layer } },
  allow: LAYERS.slice(LAYERS_WITH_SIBLING_IMPORTS.includes(layer) ? index : index + 1).map(
    type => ({
      to: { element: { type, fileInternalPath: 'index.ts' } },
    }),
  ),
}));

const SOURCE_RESTRICTIONS = [
  {
    selector:
      "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length!=1]",
    message: 'Take the time from Clock.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(get|set)(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
    message: 'Hermes keeps a stale offset after a zone change. Use shared/lib/zonedTime.',
  },
  {
    selector:
      "MemberExpression[property.name=/^(toSorted|groupBy|fromAsync)$/], MemberExpression[object.name='Intl'][property.name!='DateTimeFormat']",
    message: 'Hermes lacks this API.',
  },
];

const PHYSICAL_SIDE_RESTRICTION = {
  selector: 'Property[key.name=/^(left|right|(margin|padding|border).*(Left|Right).*)$/]',
  message: 'Use start and end, so that the layout mirrors.',
};

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'] },
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? { ...config, files: [...config.files, '**/*.mts'] }
      : config,
  ),
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    plugins: { boundaries },
    settings: {
      'import/resolver': { typescript: true },
      'boundaries/elements': [
        ...LAYERS.map(type => ({ type, pattern: type === 'app' ? 'src/app' : `src/${type}/*` })),
        { type: 'tooling', pattern: ['dev', 'e2e', 'scripts', 'test'] },
      ],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'boundaries/dependencies': ['error', { default: 'disallow', policies: layerPolicies }],
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'structuredClone',
        'Temporal',
        'TextDecoder',
        'window',
      ],
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/adapters'], message: 'Only index.js imports the adapters.' }] },
      ],
      'no-restricted-syntax': ['error', ...SOURCE_RESTRICTIONS, PHYSICAL_SIDE_RESTRICTION],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    // The widget library has only physical sides, and no StyleSheet.
    files: ['src/app/home-widget/*'],
    rules: {
      'no-restricted-syntax': ['error', ...SOURCE_RESTRICTIONS],
      'react-native/no-inline-styles': 'off',
    },
  },
  { files: ['src/app/adapters/clock.ts'], rules: { 'no-restricted-syntax': 'off' } },
  { files: ['**/*.test.{ts,tsx}'], rules: { 'jest/expect-expect': 'error' } },
];
