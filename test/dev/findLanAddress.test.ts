import type { NetworkInterfaceInfo } from "node:os";

import { findLanAddress } from "@/dev/start/findLanAddress";

function createAddress(address: string, fields = {}) {
  return {
    address,
    family: "IPv4",
    internal: false,
    ...fields,
  } as NetworkInterfaceInfo;
}

const UNREACHABLE_INTERFACES = {
  lo: [createAddress("127.0.0.1", { internal: true })],
  docker0: [createAddress("198.51.100.1")],
  utun3: [createAddress("203.0.113.9")],
  en1: [
    createAddress("169.254.3.4"),
    createAddress("fe80::1", { family: "IPv6" }),
  ],
};

test("the physical interface's IPv4 address is chosen", () => {
  const interfaces = {
    ...UNREACHABLE_INTERFACES,
    en0: [createAddress("192.0.2.20")],
  };

  expect(findLanAddress(interfaces)).toBe("192.0.2.20");
});

test("a machine without a network has no LAN address", () => {
  expect(findLanAddress(UNREACHABLE_INTERFACES)).toBeUndefined();
});
