const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)

config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo')
config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg')
config.resolver.sourceExts.push('svg')

module.exports = withNativeWind(config, {
  input: './global.css',
  // Phones default to 14, which would shrink every spacing and touch target.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
