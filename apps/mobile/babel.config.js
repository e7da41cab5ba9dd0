module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migrator imports each .sql file as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
