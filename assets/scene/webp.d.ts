declare module '*.webp' {
  /** Metro's asset identifier. */
  const assetId: number;
  export default assetId;
}
