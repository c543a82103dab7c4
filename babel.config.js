module.exports = {
  presets: ['babel-preset-expo'],
  // Inlines the SQL migration files as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
