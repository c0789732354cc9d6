const expo = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const globals = require('globals')

// A folder may import only from those after it.
const LAYERS = ['navigation', 'screens', 'components', 'stores', 'lib', 'engine']
const upwardImports = LAYERS.slice(1).map((layer, position) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, position + 1).map((above) => `./src/${above}`),
}))

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'dist', '.expo', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: upwardImports }],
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
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['tests/**', 'tailwind.config.ts', 'src/locales/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
])
