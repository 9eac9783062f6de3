const silent = (): void => undefined;

export const haptics = { selection: silent, toggle: silent, hold: silent, success: silent, error: silent };
