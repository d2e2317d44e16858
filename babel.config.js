const path = require('node:path');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // A function, because Metro also loads this configuration without a file name.
      test: (fileName) => fileName?.startsWith(path.join(__dirname, 'src')),
      // Compiles only the functions that start with 'use memo'; see docs/performance.md.
      plugins: [
        [
          'babel-plugin-react-compiler',
          { compilationMode: 'annotation', panicThreshold: 'all_errors' },
        ],
      ],
    },
  ],
};
