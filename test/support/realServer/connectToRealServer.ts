import { configure } from "@testing-library/react-native";

import { createCompanyOnRealServer } from "@/test/support/realServer/testCompany";

/** The server's first upload or PDF waits for its fork server, which a busy machine starts slowly. */
const WAIT_TIMEOUT_MS = 60_000;

/**
 * Creates a company for a screen test, and switches the test to real timers: on fake
 * timers, `waitFor` would time out before the server responds.
 */
export function connectToRealServer() {
  jest.useRealTimers();
  configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
  return createCompanyOnRealServer();
}
