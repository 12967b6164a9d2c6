// Each SwiftUI modifier becomes a record of its name and arguments.
const modifier =
  ($type) =>
  (...args) => ({ $type, args });

module.exports = new Proxy({ __esModule: true }, { get: (exports, name) => exports[name] ?? modifier(name) });
