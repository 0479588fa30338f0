/** JSON bodies are parsed, and may be empty. A route that takes an upload gets the bytes as they came. */
export function readBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (request.routeOptions.config.upload) done(null, bytes);
    else if (bytes.length === 0) done(null, {});
    else parseJson(request, bytes.toString(), done);
  });
}
