const {readFile} = require('node:fs/promises');
const path = require('node:path');

const BUNDLE_URL = '/dev/preview.bundle?platform=web&dev=true&lazy=false';
const FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');

/** The preview's static files by URL path. buildPreview.ts copies the same files. */
const staticFiles = {
  '/preview/index.html': path.join(__dirname, 'index.html'),
  '/preview/device.html': path.join(__dirname, 'device.html'),
  '/preview/Lato-Regular.ttf': path.join(FONT_DIRECTORY, 'Lato-Regular.ttf'),
  '/preview/Lato-Bold.ttf': path.join(FONT_DIRECTORY, 'Lato-Bold.ttf'),
  '/preview/Lato-Black.ttf': path.join(FONT_DIRECTORY, 'Lato-Black.ttf'),
};

/** Wraps Metro's middleware so that it also serves the preview under /preview/. */
function servePreview(metroMiddleware) {
  return (request, response, next) => {
    const {pathname, search} = new URL(request.url, 'http://localhost');
    if (pathname === '/preview') {
      response.writeHead(302, {Location: `/preview/${search}`}).end();
      return;
    }
    const filePath = staticFiles[pathname === '/preview/' ? '/preview/index.html' : pathname];
    if (filePath) {
      const contentType = filePath.endsWith('.html') ? 'text/html' : 'font/ttf';
      readFile(filePath).then(
        content => response.writeHead(200, {'Content-Type': contentType}).end(content),
        next,
      );
      return;
    }
    if (pathname === '/preview/preview.js') {
      request.url = BUNDLE_URL;
    }
    metroMiddleware(request, response, next);
  };
}

module.exports = {servePreview, staticFiles};
