const {readFile} = require('node:fs/promises');

const {createProxyMiddleware} = require('http-proxy-middleware');
const postcss = require('postcss');
const tailwind = require('tailwindcss');

const read = file => readFile(require.resolve(file));

async function buildCss() {
  const from = require.resolve('../../../global.css');
  const config = require.resolve('../../../tailwind.config.js');
  const {css} = await postcss(tailwind(config)).process(await readFile(from), {
    from,
  });
  return css;
}

const FILES = new Map([
  ['/preview', {type: 'text/html', load: () => read('./index.html')}],
  ['/preview.css', {type: 'text/css', load: buildCss}],
  [
    '/icons.ttf',
    {
      type: 'font/ttf',
      load: () =>
        read(
          '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
        ),
    },
  ],
]);

// The API answers no other origin, so the page reaches it through its own.
const proxyApi = createProxyMiddleware({
  target: process.env.API_URL,
  pathFilter: '/api/',
  pathRewrite: {'^/api': ''},
});

/** Serves the page, its styles, the icon font and the API beside Metro's bundle. */
exports.withPreviewPage = metro => (request, response, next) => {
  const file = FILES.get(request.url.split('?')[0]);
  if (!file)
    return proxyApi(request, response, () => metro(request, response, next));
  return file
    .load()
    .then(
      body => response.writeHead(200, {'content-type': file.type}).end(body),
      next,
    );
};
