// Lets Node run the project's TypeScript, compiled with the preset that builds the phone bundle.
require('@babel/register')({
  extensions: ['.ts', '.tsx'],
  configFile: false,
  presets: [
    ['module:@react-native/babel-preset', {dev: false, unstable_transformProfile: 'hermes-stable'}],
  ],
  plugins: ['@babel/plugin-transform-dynamic-import'],
});
