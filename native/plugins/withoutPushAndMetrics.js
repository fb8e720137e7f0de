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

/** Permissions from expo-notifications' Maven dependencies, whose manifests only Gradle reads. */
const REMOVED_PERMISSIONS = [
  // Firebase push, and the Play install referrer of expo-application.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger. The app never sets a badge count.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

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
    REMOVED_PERMISSIONS,
  );
};
