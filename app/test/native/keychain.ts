interface Options {
  service: string;
}

export const entries = new Map<
  string,
  { username: string; password: string }
>();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const getGenericPassword = jest.fn(
  async ({ service }: Options) => entries.get(service) ?? false,
);

export const setGenericPassword = jest.fn(
  async (username: string, password: string, { service }: Options) => {
    entries.set(service, { username, password });
    return { service };
  },
);

export const resetGenericPassword = jest.fn(async ({ service }: Options) =>
  entries.delete(service),
);
