/** The accounts that dev/server/prepare_database.py creates. */
export const TEST_LOGINS = {
  operator: { email: 'operator@example.com', password: 'coldtrail-dev' },
  destination: { email: 'destination@example.com', password: 'coldtrail-dev' },
  supervisor: { email: 'supervisor@example.com', password: 'coldtrail-dev' },
};
