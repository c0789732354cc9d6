module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // NativeWind wraps every view that its JSX makes, and no library's views have classes.
      exclude: (file) => /node_modules/.test(file),
      presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    },
  ],
}
