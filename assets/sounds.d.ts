declare module "*.wav" {
  const assetId: number;
  export default assetId;
}
