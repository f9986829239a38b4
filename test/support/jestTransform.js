// Packages that ship ES modules, Flow or TypeScript, which Jest must compile.
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@exodus',
  '@reduxjs',
  'd3-[^/]+',
  'immer',
  'internmap',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  transform: {'\\.m?[jt]sx?$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
};
