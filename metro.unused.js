// Metro bundles whatever is imported, used or not. These files are bundled empty, so to use one, take it off the list.
const UNUSED = [
  // Messages in every language, and the tools that turn a schema into code or data and back.
  /\/zod\/v4\/(locales\/index|core\/(compile|serialize)|classic\/(deserialize|from-json-schema))\./,
  // A second icon font, which Paper loads for components that we don't use.
  /\/vector-icons\/(build\/)?MaterialCommunityIcons\./,
  // Ready-made animations for views that enter, leave or move.
  /\/react-native-reanimated\/.*\/default(Animations|Transitions)\//,
  // Its scroll views and toolbar. The app only asks for the keyboard's height.
  /\/react-native-keyboard-controller\/(src|lib\/\w+)\/components\//,
  /\/@sentry-internal\/replay/,
];

module.exports = (file) => UNUSED.some((pattern) => pattern.test(file.replaceAll('\\', '/')));
