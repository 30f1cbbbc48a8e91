/** Jest settings for code that must load in Node without React Native. */
module.exports = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-typescript', {allowDeclareFields: true}]],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  // cubing.js exports itself only to `import`.
  moduleNameMapper: {
    '^cubing/(.*)$':
      '<rootDir>/node_modules/cubing/dist/lib/cubing/$1/index.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@noble|jose|cubing|random-uint-below|cookie|light-my-request)/)',
  ],
};
