module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper imports to per-component paths, so that unused components are not bundled.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
