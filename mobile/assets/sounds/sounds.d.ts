/** Metro turns an imported sound into the number of a bundled asset. */
declare module '*.m4a' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}
