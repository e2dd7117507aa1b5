// The real icons load their font after a test has drawn them.
export default Object.assign(() => null, { loadFont: async () => undefined });
