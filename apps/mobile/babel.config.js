module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper imports to single components, so that unused ones stay out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
