const path = require('node:path');
const { REPOSITORY_ROOT, runExpo } = require('./runExpo');

runExpo(['export', '--platform', 'web', '--output-dir', path.join(REPOSITORY_ROOT, 'dist/preview'), 'dev']);
