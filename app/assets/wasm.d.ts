declare module '*.wasm' {
  /** Where the web build serves it. */
  const url: string;
  export default url;
}
