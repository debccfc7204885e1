// The first screen after installing the app.
export const scenes = [{ name: 'fresh-install', sample: false }]
