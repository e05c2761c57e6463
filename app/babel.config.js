const { BUILD_SETTINGS, checkReleaseSettings } = require('./build-settings');

module.exports = api => {
  if (api.env('production')) {
    checkReleaseSettings();
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // Jest has no ES modules, and sets the variables as it runs.
      ...(api.env('test')
        ? ['@babel/plugin-transform-dynamic-import', 'transform-import-meta']
        : [
            [
              'transform-inline-environment-variables',
              { include: BUILD_SETTINGS },
            ],
          ]),
      // For zod.
      '@babel/plugin-transform-export-namespace-from',
      // Must be last.
      'react-native-worklets/plugin',
    ],
  };
};
