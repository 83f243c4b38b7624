declare module '*.ttf' {
  /** The bundler's reference to the file. */
  const source: number;
  export default source;
}
