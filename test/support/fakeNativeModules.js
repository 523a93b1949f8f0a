// Fakes of what the adapters in modules/ call, written from each platform's source and docs.
// They show how the app handles each response, not that a phone responds this way.
import { UNLOCK_PRODUCT_ID } from '@/services/BillingService';

const SAMPLE_RATE = 48000;
const POSITION_INTERVAL_MS = 50;

export const PAID_PURCHASE = {
  status: 'purchased',
  productId: UNLOCK_PRODUCT_ID,
  token: 'store-token',
  finished: false,
};

/** expo-audio's permission calls. A dismissal is recorded as blocked, as in PermissionsService.kt. */
export function createFakePermissions(device) {
  const getResponse = () => ({
    granted: device.permission === 'granted',
    canAskAgain: !['dismissed', 'blocked'].includes(device.permission),
  });
  return {
    getRecordingPermissionsAsync: async () => getResponse(),
    async requestRecordingPermissionsAsync() {
      if (!['granted', 'blocked'].includes(device.permission)) {
        device.permission = await device.showSystemDialog();
      }
      return getResponse();
    },
  };
}

function createFakeBilling(device) {
  function requireNetwork() {
    if (!device.isOnline) throw new Error('The store is unreachable.');
  }
  return {
    addListener: device.addListener,
    async getPrice() {
      requireNetwork();
      return '£9.99';
    },
    async purchase() {
      requireNetwork();
      const status = await device.showSystemDialog();
      if (status !== 'purchased') return { status };
      device.purchases = [PAID_PURCHASE];
      return PAID_PURCHASE;
    },
    getPurchases: async () => device.purchases,
    async syncAccount() {
      requireNetwork();
      return device.platform === 'ios' ? device.showSystemDialog() : 'synced';
    },
    async finish() {
      device.purchases = [{ ...PAID_PURCHASE, finished: true }];
    },
  };
}

function createFakeDelayEngine(device) {
  let positionTimer;
  function closeStream() {
    clearInterval(positionTimer);
    device.streamId = null;
  }
  return {
    addListener: device.addListener,
    supportsMmap: device.platform === 'android',
    getRoute: async () => device.route,
    async open(streamId) {
      closeStream();
      device.streamId = streamId;
      let frame = 0;
      positionTimer = setInterval(() => {
        frame += (SAMPLE_RATE * POSITION_INTERVAL_MS) / 1000;
        const position = { streamId, frame, sampleRate: SAMPLE_RATE, outputLatencyMs: 0 };
        device.emit('onStreamPosition', position);
      }, POSITION_INTERVAL_MS);
    },
    close: async () => closeStream(),
    setOutputConfig: async () => {},
  };
}

/** The app's own native modules, by the name that `requireNativeModule` takes. */
export function createFakeNativeModules(device) {
  return {
    Billing: createFakeBilling(device),
    DelayEngine: createFakeDelayEngine(device),
    Device: {
      getUtcOffsetMinutes: (epochMs) =>
        device.utcOffsetMinutes ?? -new Date(epochMs).getTimezoneOffset(),
      hasVibrator: () => device.hasVibrator,
      async vibrateAsMedia(durationMs, amplitude) {
        device.vibrations.push({ usage: 'media', durationMs, amplitude });
      },
    },
    InstallMarker: {
      read: async (name) => device.markerFiles.get(name) ?? null,
      write: async (name, text) => void device.markerFiles.set(name, text),
    },
    StreakWidget: {
      async publish(snapshotJson) {
        device.widgetSnapshot = JSON.parse(snapshotJson);
      },
    },
  };
}
