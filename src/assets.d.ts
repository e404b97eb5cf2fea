// Metro resolves an imported asset to its numeric identifier in the asset registry.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
