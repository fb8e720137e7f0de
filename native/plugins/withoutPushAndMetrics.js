const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const DATA_TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/**
 * Components that libraries merge into the manifest, by element name. Firebase comes with
 * expo-notifications; `datatransport` uploads usage metrics for it, ML Kit and Play Billing.
 */
const REMOVED_COMPONENTS = {
  service: [
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    `${DATA_TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
    `${DATA_TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [
    'com.google.firebase.iid.FirebaseInstanceIdReceiver',
    `${DATA_TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
  ],
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
};

const PUSH_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';

function withoutAndroidComponents(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [elementName, classNames] of Object.entries(REMOVED_COMPONENTS)) {
      const elements = application[elementName] ?? [];
      application[elementName] = [
        ...elements.filter((element) => !classNames.includes(element.$['android:name'])),
        ...classNames.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return manifestConfig;
  });
}

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/**
 * Reminders are local, so the app needs no push service. List this plugin first in app.json: mods
 * run in reverse order, and it must run after expo-notifications has added the entitlement.
 */
module.exports = function withoutPushAndMetrics(config) {
  return AndroidConfig.Permissions.withBlockedPermissions(
    withoutPushEntitlement(withoutAndroidComponents(config)),
    [PUSH_PERMISSION],
  );
};
