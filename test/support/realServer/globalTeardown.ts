export default async function stopRealServer() {
  await globalThis.stopServerLauncher?.();
}
