const WORKLETS = 'react-native-worklets';

/** Worklets' `.native` files need the phone's runtime; its plain ones run anywhere. */
module.exports = (request, options) => {
  const inWorklets = options.basedir.includes(WORKLETS) || request.includes(WORKLETS);
  const extensions = options.extensions?.filter((extension) => !inWorklets || !extension.includes('native'));
  return options.defaultResolver(request, { ...options, extensions });
};
