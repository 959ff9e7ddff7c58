// By default the React Compiler skips what it cannot compile, and says nothing.
module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': { panicThreshold: 'all_errors' } }]],
};
