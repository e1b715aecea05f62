// React Native for Web always reports 1, so read the browser's own font size setting.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16

export const useTextScale = () => scale
