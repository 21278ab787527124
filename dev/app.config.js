module.exports = {
  name: 'Criss',
  slug: 'criss-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: require.resolve('../assets/favicon.png') },
};
