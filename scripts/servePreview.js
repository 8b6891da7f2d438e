const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const port = Number(process.argv[2]);
http.createServer(sirv(path.resolve(__dirname, '../dist/preview'), { etag: true })).listen(port, '127.0.0.1');
