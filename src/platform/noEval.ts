// zod would compile its schemas from text, which the page's security policy forbids, and a phone has to do as the
// user waits. This is zod's way to be told before it loads; `z.config` would make Home wait for it.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
