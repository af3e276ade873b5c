// The little of React Native that the adapters touch.
export const PHONES = ['android', 'ios'];

export const Platform = { OS: 'ios' };

export const PixelRatio = { density: 3, get: () => PixelRatio.density };

const listeners = new Set<(state: string) => void>();
export const AppState = {
  addEventListener(_type, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  become: state => listeners.forEach(listener => listener(state)),
};

export const StyleSheet = { create: styles => styles };
export const Pressable = 'Pressable';
export const Text = 'Text';

/** Waits out the promises that are already under way. */
export const settle = () =>
  new Promise(resolve =>
    jest.requireActual('node:timers').setImmediate(resolve),
  );
