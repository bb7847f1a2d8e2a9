module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@assets': './assets', '@test': './test' } }],
    'react-native-worklets/plugin',
  ],
  env: {
    // Rewrites Paper imports to single components, because Metro does not tree-shake.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
