import { newPasswordSchema } from "@/lib/accounts/passwords";

test.each(["abcdefghi1", "пароль1234", " padded 12 ", `${"a".repeat(127)}1`])(
  "%j is accepted unchanged",
  (password) => {
    expect(newPasswordSchema.parse(password)).toBe(password);
  },
);

test.each([
  ["9 characters", "abcdefgh1"],
  ["6 code points in 10 UTF-16 units", "a1🚗🚗🚗🚗"],
  ["no digit", "abcdefghij"],
  ["no letter", "1234567890"],
  ["129 characters", `${"a".repeat(128)}1`],
])("a password with %s is rejected", (_description, password) => {
  expect(newPasswordSchema.safeParse(password).success).toBe(false);
});
