import { waitFor } from "@testing-library/react-native";

import { getMessages } from "@/test/support/realServer/devClient";

const CODE_PATTERN = /^\d{6}|(?<=code )[A-Z0-9]{10}/;

/** Returns the reset or invitation code of a message, once the worker has delivered it. */
export function waitForCode(recipient: string, messageIndex = 0) {
  return waitFor(async () => {
    const messages = await getMessages(recipient);
    const code = messages[messageIndex]?.body.match(CODE_PATTERN)?.[0];
    if (!code)
      throw new Error(`no code in message ${messageIndex} to ${recipient}`);
    return code;
  });
}
