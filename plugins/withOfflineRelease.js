const withAndroidXml = require('./withAndroidXml');

// The telemetry uploader that comes with Play's billing client. Left in, it would crash in the
// background on reading the network state without the permission.
const UPLOADER = 'com.google.android.datatransport.runtime';

const remove = (name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } });

/** Uses the release manifest, not `blockedPermissions`, so that debug builds still reach Metro. */
module.exports = (config) =>
  withAndroidXml(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': [
        remove('android.permission.INTERNET'),
        remove('android.permission.ACCESS_NETWORK_STATE'),
      ],
      application: {
        service: [
          remove(`${UPLOADER}.backends.TransportBackendDiscovery`),
          remove(`${UPLOADER}.scheduling.jobscheduling.JobInfoSchedulerService`),
        ],
        receiver: [
          remove(`${UPLOADER}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`),
        ],
      },
    },
  });
