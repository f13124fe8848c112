const path = require('node:path');
const {transformSync} = require('esbuild');

// Unlike Babel's phone preset, this leaves functions that Playwright serializes intact.
module.exports = {
  process(source, filePath) {
    return transformSync(source, {
      loader: path.extname(filePath).startsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: {'dynamic-import': false},
      sourcemap: 'inline',
      sourcefile: filePath,
    });
  },
};
