import { randomInt, randomUUID } from "node:crypto";

import type { Schemas, User } from "@/lib/api/types";
import {
  FakeApiError,
  requireCondition,
} from "@/test/fake-server/FakeApiError";

const MINUTE_MS = 60_000;
const MAX_FAILED_LOGINS = 5;
const LOCKOUT_DURATION_MS = 15 * MINUTE_MS;
const RESET_CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_RESET_CODE_ATTEMPTS = 5;
const MAX_RESET_REQUESTS_PER_HOUR = 3;

interface ResetAddress {
  channel: "email" | "mobile";
  address: string;
}

interface Account {
  getUser(): User;
  password: string;
  failedLoginCount: number;
  lockedUntilMs: number;
  resetCodes: { code: string; createdAtMs: number; attemptCount: number }[];
}

/** Passwords, sessions and reset codes. */
export class FakeAccounts {
  private readonly accountsByUserId = new Map<string, Account>();
  private readonly accountsByToken = new Map<string, Account>();

  addAccount(getUser: () => User, password: string) {
    this.accountsByUserId.set(getUser().id, {
      getUser,
      password,
      failedLoginCount: 0,
      lockedUntilMs: 0,
      resetCodes: [],
    });
  }

  createLogin(userId: string): Schemas["LoginResponse"] {
    const account = this.accountsByUserId.get(userId)!;
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return { token, user: account.getUser() };
  }

  authenticateToken(token: string) {
    const user = this.accountsByToken.get(token)?.getUser();
    requireCondition(user?.active, "unauthenticated");
    return user;
  }

  revokeToken(token: string) {
    this.accountsByToken.delete(token);
  }

  revokeSessions(userId: string) {
    for (const [token, account] of this.accountsByToken) {
      if (account.getUser().id === userId) this.revokeToken(token);
    }
  }

  signIn({ username, password }: Schemas["LoginRequest"]) {
    const [account] = this.findActiveAccounts(
      (user) => user.username === username.toLowerCase(),
    );
    requireCondition(account, "invalid_credentials");
    if (account.lockedUntilMs <= Date.now()) {
      account.failedLoginCount =
        password === account.password ? 0 : account.failedLoginCount + 1;
      if (account.failedLoginCount === 0)
        return this.createLogin(account.getUser().id);
      requireCondition(
        account.failedLoginCount >= MAX_FAILED_LOGINS,
        "invalid_credentials",
      );
      account.failedLoginCount = 0;
      account.lockedUntilMs = Date.now() + LOCKOUT_DURATION_MS;
    }
    throw new FakeApiError("account_locked", [], {
      locked_until: new Date(account.lockedUntilMs).toISOString(),
    });
  }

  requestResetCode(resetAddress: ResetAddress) {
    for (const { resetCodes } of this.findAccountsAtAddress(resetAddress)) {
      const recentCodes = resetCodes.filter(
        ({ createdAtMs }) => Date.now() - createdAtMs < 60 * MINUTE_MS,
      );
      if (recentCodes.length >= MAX_RESET_REQUESTS_PER_HOUR) continue;
      resetCodes.push({
        code: String(randomInt(100_000, 1_000_000)),
        createdAtMs: Date.now(),
        attemptCount: 0,
      });
    }
    return { message: "If an account matches, a code was sent" };
  }

  /** The code that the user would have received last. */
  getResetCode(userId: string) {
    return this.accountsByUserId.get(userId)?.resetCodes.at(-1)?.code;
  }

  resetPassword(
    request: ResetAddress & { code: string; new_password: string },
  ) {
    const isStrongPassword = /^(?=.*\p{L})(?=.*\d).{10,}$/u.test(
      request.new_password,
    );
    requireCondition(isStrongPassword, "validation_failed", "new_password");
    for (const account of this.findAccountsAtAddress(request)) {
      const resetCode = account.resetCodes.at(-1);
      if (
        !resetCode ||
        Date.now() - resetCode.createdAtMs >= RESET_CODE_LIFETIME_MS
      )
        continue;
      resetCode.attemptCount += 1;
      if (
        resetCode.attemptCount > MAX_RESET_CODE_ATTEMPTS ||
        resetCode.code !== request.code
      )
        continue;

      resetCode.attemptCount = MAX_RESET_CODE_ATTEMPTS;
      Object.assign(account, {
        password: request.new_password,
        failedLoginCount: 0,
        lockedUntilMs: 0,
      });
      this.revokeSessions(account.getUser().id);
      return { username: account.getUser().username };
    }
    throw new FakeApiError("invalid_code", ["code"]);
  }

  private findAccountsAtAddress({ channel, address }: ResetAddress) {
    const digits = address.replace(/\D/g, "");
    return this.findActiveAccounts(({ email, phone }) =>
      channel === "email"
        ? email === address.trim().toLowerCase()
        : [`+${digits}`, `+1${digits}`].includes(phone),
    );
  }

  private findActiveAccounts(predicate: (user: User) => boolean) {
    return [...this.accountsByUserId.values()].filter(
      ({ getUser }) => getUser().active && predicate(getUser()),
    );
  }
}
