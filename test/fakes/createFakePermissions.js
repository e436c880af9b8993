/** The `permissions` service. Every kind is granted unless `initialStatuses` says otherwise; a prompt grants. */
export function createFakePermissions(initialStatuses) {
  const statuses = { ...initialStatuses };
  return {
    statuses,
    getStatus: async (kind) => statuses[kind] ?? "granted",
    requestAccess: jest.fn(async (kind) => {
      statuses[kind] = "granted";
      return true;
    }),
    openSettings: jest.fn(),
  };
}
