import { randomUUID } from "node:crypto";

import type { Schemas, User } from "@/lib/api/types";
import {
  FakeApiError,
  requireCondition,
} from "@/test/fake-server/FakeApiError";

const MAX_FAILED_LOGINS = 5;
const LOCKOUT_DURATION_MS = 15 * 60_000;
const RESET_CODE = "482913";

interface Account {
  getUser(): User;
  password: string;
  failedLoginCount: number;
  lockedUntilMs: number;
  resetCode?: string;
}

/** Passwords, sessions and reset codes. */
export class FakeAccounts {
  private readonly accountsByUserId = new Map<string, Account>();
  private readonly accountsByToken = new Map<string, Account>();
  private readonly revocationTimesByUserId = new Map<string, string>();

  addAccount(getUser: () => User, password: string) {
    this.accountsByUserId.set(getUser().id, {
      getUser,
      password,
      failedLoginCount: 0,
      lockedUntilMs: 0,
    });
  }

  createLogin(userId: string): Schemas["LoginResponse"] {
    const account = this.accountsByUserId.get(userId)!;
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return {
      token,
      user: account.getUser(),
      devices_revoked_at: this.revocationTimesByUserId.get(userId),
    };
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

  revokeDevices(userId: string) {
    this.revocationTimesByUserId.set(userId, new Date().toISOString());
    this.revokeSessions(userId);
  }

  checkDevice({ user_id, devices_revoked_at }: Schemas["DeviceCheckRequest"]) {
    const revokedAt = this.revocationTimesByUserId.get(user_id) ?? "";
    requireCondition(revokedAt <= (devices_revoked_at ?? ""), "device_revoked");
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

  requestResetCode(request: Schemas["ResetCodeRequest"]) {
    for (const account of this.findAccountsAtAddress(request))
      account.resetCode = RESET_CODE;
    return { message: "If an account matches, a code was sent" };
  }

  /** The code that the user would have received last. */
  getResetCode(userId: string) {
    return this.accountsByUserId.get(userId)?.resetCode;
  }

  resetPassword(request: Schemas["PasswordResetRequest"]) {
    const [account] = this.findAccountsAtAddress(request);
    if (account?.resetCode !== request.code)
      throw new FakeApiError("invalid_code", ["code"]);
    const { id, username } = account.getUser();
    this.revokeSessions(id);
    this.addAccount(account.getUser, request.new_password);
    return { username };
  }

  private findAccountsAtAddress({
    channel,
    address,
  }: Schemas["ResetCodeRequest"]) {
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
