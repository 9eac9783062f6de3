const REANIMATED = /node_modules[\\/]react-native-reanimated[\\/]/;

// A browser has no second runtime to send worklets to. It needs only the list of what each one captures, from which
// hooks learn their dependencies, and Reanimated's own code does without even that.
const webWorklets = () => ({
  overrides: [
    {
      exclude: (file = '') => REANIMATED.test(file),
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    },
  ],
});

module.exports = (api) => ({
  // Presets run from last to first, and React Compiler must see the code before the worklets are rewritten.
  presets:
    api.caller((caller) => caller?.platform) === 'web'
      ? [webWorklets, ['babel-preset-expo', { worklets: false, reanimated: false }]]
      : ['babel-preset-expo'],
});
