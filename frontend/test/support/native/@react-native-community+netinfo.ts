import { phone } from '../phone';

export default {
  configure: () => undefined,
  addEventListener: (listener: (state: object) => void) => {
    phone.linkListeners.add(listener);
    listener({ isConnected: phone.isConnected });
    return () => phone.linkListeners.delete(listener);
  },
};
