const expo = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const globals = require('globals')

// A folder may import only from those after it.
const LAYERS = ['navigation', 'screens', 'components', 'stores', 'lib', 'engine']
const upwardImports = LAYERS.slice(1).map((layer, position) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, position + 1).map((above) => `./src/${above}`),
}))

// These take props only, so that each can be tested alone.
const FEATURES = ['stores', 'components/classic', 'components/nas', 'components/learn']
const propsOnly = [
  { target: './src/components/ui', from: [...FEATURES, 'components/result'] },
  { target: './src/components/result', from: FEATURES },
].map(({ target, from }) => ({ target, from: from.map((folder) => `./src/${folder}`) }))

const IMPORT_ORDER = {
  groups: ['external', 'internal', 'parent', 'sibling'],
  pathGroups: [{ pattern: '@/**', group: 'internal' }],
  pathGroupsExcludedImportTypes: [],
  alphabetize: { order: 'asc', caseInsensitive: true },
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'dist', '.expo', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...upwardImports, ...propsOnly] }],
      // The React Compiler silently skips a component that breaks these, which slows every tap.
      'react-hooks/hooks': 'error',
      'react-hooks/todo': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^[^.]' }] }],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './src/engine', from: '.', except: ['./src/engine'] }] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/engine/**', 'src/components/ui/{AppText,Touchable,Spoken}.tsx'],
    rules: {
      'import/order': ['error', IMPORT_ORDER],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Pressable', 'Button', 'TouchableOpacity', 'TouchableHighlight'],
          message: 'Use AppText or Touchable.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXAttribute[name.name=accessible][value=null]', message: 'Use Spoken.' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['tests/**', 'tailwind.config.ts', 'src/locales/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
])
