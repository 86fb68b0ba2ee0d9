import type { networkInterfaces } from "node:os";

/** Container bridges, virtual machines and VPN tunnels, which a phone cannot reach. */
const VIRTUAL_INTERFACE_NAME =
  /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tap|wg|tailscale)/i;
const LINK_LOCAL_PREFIX = "169.254.";

export function findLanAddress(
  interfaces: ReturnType<typeof networkInterfaces>,
): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(
      ({ family, internal, address }) =>
        family === "IPv4" &&
        !internal &&
        !address.startsWith(LINK_LOCAL_PREFIX),
    )?.address;
}
