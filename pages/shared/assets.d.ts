/** The bundler embeds fonts and images as data URLs. */
declare module '*.ttf' {
  const dataUrl: string;
  export default dataUrl;
}

declare module '*.svg' {
  const dataUrl: string;
  export default dataUrl;
}
