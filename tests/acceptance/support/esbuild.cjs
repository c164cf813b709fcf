const { transformSync } = require('esbuild');

exports.process = (source, file) =>
  transformSync(source, {
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    jsx: 'automatic',
    format: 'cjs',
  });
