export const ADMIN = { email: "admin@example.org", password: "admin-test-password" };
export const MEMBER_PASSWORD = "member-test-password";

export const TEST_SETTINGS = {
  PORT: "0",
  HOST: "127.0.0.1",
  LOG_LEVEL: "error",
  ADMIN_EMAIL: ADMIN.email,
  ADMIN_PASSWORD: ADMIN.password,
};
