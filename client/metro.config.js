const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// Icons are imported one by one as components, which spares the app a whole icon font.
config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== "svg");
config.resolver.sourceExts.push("svg");

// The rem is set as the app runs, since it carries the chosen text size.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: false });
