// Metro resolves an asset import to its id in the asset registry.

declare module '*.inkdata' {
  const assetId: number;
  export default assetId;
}

declare module '*.inktiles' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
