import { createCompanyOnRealServer } from "@/test/support/realServer/testCompany";

/**
 * Creates a company for a screen test, and switches the test to real timers: on fake
 * timers, `waitFor` would time out before the server responds.
 */
export function connectToRealServer() {
  jest.useRealTimers();
  return createCompanyOnRealServer();
}
