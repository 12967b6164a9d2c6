// Each SwiftUI view becomes a plain host element of the same name.
module.exports = new Proxy({ __esModule: true }, { get: (exports, name) => exports[name] ?? name });
