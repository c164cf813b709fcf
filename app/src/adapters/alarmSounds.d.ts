declare module '*.wav' {
  /** The bundler gives a phone the asset's number, and a browser its address. */
  const sound: number | string;
  export default sound;
}
