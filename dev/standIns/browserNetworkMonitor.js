const EVENT_NAMES = ['online', 'offline'];

export const browserNetworkMonitor = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    reportStatus();
    EVENT_NAMES.forEach((name) => window.addEventListener(name, reportStatus));
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportStatus));
  },
};
