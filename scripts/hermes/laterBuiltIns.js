// Stand-ins for what the phone's Hermes has and version 0.12 lacks. Add only what the phone is known to have.

[Array, String].forEach(function (type) {
  Object.defineProperty(type.prototype, 'at', {
    value: function (index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
});

globalThis.TextEncoder = function () {};
TextEncoder.prototype.encode = function (text) {
  const binary = unescape(encodeURIComponent(text));
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
};
