import { setImmediate as settle } from 'node:timers/promises';

function load(adapter, packages) {
  jest.resetModules();
  for (const [name, exported] of Object.entries(packages)) jest.doMock(name, () => exported);
  return require(`../../modules/device/${adapter}`)[adapter];
}

describe('the microphone', () => {
  const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
  const NEVER_ASKED = { status: 'undetermined', granted: false, canAskAgain: true };
  const ASK_AGAIN = { status: 'denied', granted: false, canAskAgain: true };
  const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

  function launch(permission, platform = 'android') {
    const read = jest.fn().mockResolvedValue(permission);
    const dialog = jest.fn().mockResolvedValue(permission);
    const openSettings = jest.fn().mockResolvedValue();
    const microphone = load('microphone', {
      'expo-audio': {
        getRecordingPermissionsAsync: read,
        requestRecordingPermissionsAsync: dialog,
      },
      'expo-linking': { openSettings },
      'react-native': { Platform: { OS: platform } },
    });
    return { microphone, read, dialog, openSettings };
  }

  test.each([
    ['android', 'a grant', 'granted', GRANTED],
    ['android', 'an expired "Only this time"', 'undetermined', ASK_AGAIN],
    ['android', 'a dialog dismissed in an earlier launch', 'undetermined', BLOCKED],
    ['ios', 'a first launch', 'undetermined', NEVER_ASKED],
    ['ios', 'a denial', 'denied', BLOCKED],
  ])('on %s reads %s as %s, with no dialog', async (platform, _, expected, permission) => {
    const { microphone, dialog } = launch(permission, platform);

    expect(await microphone.read()).toBe(expected);
    expect(dialog).not.toHaveBeenCalled();
  });

  test('passes on a grant from the dialog', async () => {
    expect(await launch(GRANTED).microphone.request()).toBe('granted');
  });

  test('stays denied after a first refusal on Android, until it is granted', async () => {
    const { microphone, read } = launch(ASK_AGAIN);

    expect(await microphone.request()).toBe('denied');
    expect(await microphone.read()).toBe('denied');
    read.mockResolvedValue(GRANTED);
    expect(await microphone.read()).toBe('granted');
  });

  test('can be asked for again after a visit to the settings', async () => {
    const { microphone } = launch(ASK_AGAIN);
    await microphone.request();
    await microphone.openSettings();

    expect(await microphone.read()).toBe('undetermined');
  });

  test('stays denied where the settings will not open', async () => {
    const { microphone, openSettings } = launch(ASK_AGAIN);
    openSettings.mockRejectedValue(new Error('no such page'));
    await microphone.request();

    await expect(microphone.openSettings()).rejects.toThrow('no such page');
    expect(await microphone.read()).toBe('denied');
  });
});

describe('appLifecycle', () => {
  test.each([
    ['active', 'active'],
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'inactive'],
  ])('gives %s as %s', (currentState, expected) => {
    const remove = jest.fn();
    const addEventListener = jest.fn(() => ({ remove }));
    const appLifecycle = load('appLifecycle', {
      'react-native': { AppState: { currentState, addEventListener } },
    });
    const listener = jest.fn();

    const stop = appLifecycle.onChange(listener);
    Object.fromEntries(addEventListener.mock.calls).change(currentState);
    stop();

    expect(appLifecycle.current()).toBe(expected);
    expect(listener.mock.calls).toEqual([[expected]]);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('vibration', () => {
  function launch(platform, motor) {
    return load('vibration', {
      'react-native': { Platform: { OS: platform } },
      expo: { requireNativeModule: () => ({ vibrateAsMedia: () => motor('media') }) },
      'expo-haptics': {
        ImpactFeedbackStyle: { Heavy: 'heavy', Light: 'light' },
        AndroidHaptics: { Virtual_Key: 'virtual-key' },
        impactAsync: motor,
        performAndroidHapticsAsync: motor,
      },
    });
  }

  test.each([
    ['ios', 'beat', 'heavy'],
    ['ios', 'touch', 'light'],
    ['android', 'beat', 'media'],
    ['android', 'touch', 'virtual-key'],
  ])('on %s a %s uses the %s effect', (platform, kind, expected) => {
    const motor = jest.fn().mockResolvedValue();
    launch(platform, motor).pulse(kind);

    expect(motor.mock.calls).toEqual([[expected]]);
  });

  test('a failure is caught, and nothing is left to await', async () => {
    const failure = Promise.reject(new Error('no motor'));
    const caught = jest.spyOn(failure, 'catch');

    expect(launch('ios', () => failure).pulse('beat')).toBeUndefined();
    await expect(caught.mock.results[0].value).resolves.toBeUndefined();
  });
});

describe('the announcer', () => {
  function launch(isScreenReaderEnabled) {
    const listeners = {};
    const spoken = [];
    const AccessibilityInfo = {
      isScreenReaderEnabled,
      addEventListener: (name, listener) => (listeners[name] = listener),
      announceForAccessibilityWithOptions: (...args) => spoken.push(args),
    };
    const announcer = load('announcer', {
      'react-native': { AccessibilityInfo, Platform: { OS: 'ios' } },
    });
    return { announcer, spoken, switchReader: listeners.screenReaderChanged };
  }

  test('speaks through the screen reader and follows its switch', async () => {
    const { announcer, spoken, switchReader } = launch(async () => true);
    await settle();
    announcer.announce('Paused', { queue: true });

    expect(spoken).toEqual([['Paused', { queue: true }]]);
    expect(announcer.isScreenReaderOn()).toBe(true);
    switchReader(false);
    expect(announcer.isScreenReaderOn()).toBe(false);
  });

  test('a slow first answer does not undo a newer change', async () => {
    const { announcer, switchReader } = launch(async () => false);
    switchReader(true);
    await settle();

    expect(announcer.isScreenReaderOn()).toBe(true);
  });

  test('no answer counts as off', async () => {
    const { announcer } = launch(() => Promise.reject(new Error('no service')));
    await settle();

    expect(announcer.isScreenReaderOn()).toBe(false);
  });
});
