import { get, set } from 'idb-keyval';

import { systemClock } from '../mobile/adapters/clock';
import type { DevMenu } from './devMenu';
import { BILLING_OUTCOMES, FakeBilling } from './fakes/fakeBilling';
import { BIOMETRIC_OUTCOMES, FakeBiometrics } from './fakes/fakeBiometrics';
import { CAMERA_OUTCOMES, createFakeCamera, type FakeCameraOptions } from './fakes/fakeCamera';
import { FakePermissions, PERMISSION_OUTCOMES } from './fakes/fakePermissions';
import { FakeTextModel, TEXT_MODEL_OUTCOMES } from './fakes/fakeTextModel';
import { renderSamplePhoto, SAMPLE_FRONT_URI } from './sample/samplePhotos';

// Each function creates a fake and adds the choice of its result to the dev menu.

export function createDevBiometrics(menu: DevMenu, deviceName: string): FakeBiometrics {
  const biometrics = new FakeBiometrics({
    readKey: () => get(`${deviceName}/biometricKey`),
    writeKey: (key) => set(`${deviceName}/biometricKey`, key),
  });
  menu.addChoice(
    'Face unlock result',
    BIOMETRIC_OUTCOMES,
    (outcome) => (biometrics.outcome = outcome),
  );
  return biometrics;
}

export function createDevPermissions(menu: DevMenu): FakePermissions {
  const permissions = new FakePermissions();
  menu.addChoice('Permission result', PERMISSION_OUTCOMES, (outcome) => {
    permissions.outcome = outcome;
    permissions.grantedNames.clear();
  });
  return permissions;
}

export function createDevBilling(menu: DevMenu): FakeBilling {
  const billing = new FakeBilling();
  menu.addChoice('Purchase result', BILLING_OUTCOMES, (outcome) => (billing.outcome = outcome));
  menu.addAction('Complete the payment in the store', () => billing.completePayment());
  return billing;
}

export function createDevCamera(menu: DevMenu) {
  const options: FakeCameraOptions = {
    outcome: 'success',
    previewUri: SAMPLE_FRONT_URI,
    getJpegBytes: () => renderSamplePhoto(SAMPLE_FRONT_URI),
  };
  menu.addChoice('Camera result', CAMERA_OUTCOMES, (outcome) => (options.outcome = outcome));
  return createFakeCamera(options);
}

export function createDevTextModel(menu: DevMenu): FakeTextModel {
  const textModel = new FakeTextModel(systemClock);
  menu.addChoice(
    'Writing help result',
    TEXT_MODEL_OUTCOMES,
    (outcome) => (textModel.outcome = outcome),
  );
  return textModel;
}
