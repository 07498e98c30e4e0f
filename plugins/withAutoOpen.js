const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Adds an element, in place of any of the same name that another plugin added. */
function declare(parent, tag, attributes) {
  const others = (parent[tag] ?? []).filter(
    ({ $ }) => $['android:name'] !== attributes['android:name'],
  );
  parent[tag] = [...others, { $: attributes }];
}

/** Overrides two things that libraries merge into the Android manifest, each fatal to auto open. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const root = ensureToolsAvailable(mod.modResults);

    // RxAndroidBle says `neverForLocation`, under which Android hides beacons from a scan.
    declare(root.manifest, 'uses-permission', {
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'tools:remove': 'android:usesPermissionFlags',
      'tools:targetApi': '31',
    });

    // A service can start only as a type that the manifest gives it.
    declare(getMainApplicationOrThrow(root), 'service', {
      'android:name': 'app.notifee.core.ForegroundService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    });
    return mod;
  });
