module.exports = (api) => {
  const isTest = api.env('test');
  const isProduction = api.env('production');
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      // Bundles only the Paper components that the app imports.
      isProduction && 'react-native-paper/babel',
      // Jest runs CommonJS, where a lazy screen's import() has to become a require().
      isTest && '@babel/plugin-transform-dynamic-import',
      // Metro has require.context, and Jest has not.
      isTest && 'require-context-hook',
    ].filter(Boolean),
  };
};
