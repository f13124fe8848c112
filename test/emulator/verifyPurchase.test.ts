import {cert, deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {
  FREE_ENTITLEMENT,
  LIFETIME_ENTITLEMENT,
} from '../../common/schemas/purchases';
import {createEmulatorClient} from '../../dev/createEmulatorClient';
import {createFakePurchaseDependencies} from '../../dev/functions/fakePurchaseDependencies';
import {
  FIREBASE_PROJECT_ID,
  FIRESTORE_PORT,
  LOOPBACK_HOST,
} from '../../dev/serverAddresses';
import {createFirestorePurchaseRepository} from '../../functions/src/purchases/firestorePurchaseRepository';
import {
  hashTransaction,
  verifyPurchase as handleVerifyPurchase,
} from '../../functions/src/purchases/verifyPurchase';
import {verifyPurchase} from '../../src/api/purchases/verifyPurchase';
import {createFakePurchase} from '../fakes/fakeReceipt';
import {FakeConnectivity} from '../fakes/fakeSystem';

jest.spyOn(require('firebase-functions/logger'), 'warn').mockImplementation();

describe('the handler with the Firestore emulator', () => {
  let adminApp;
  let firestore;
  let dependencies;

  beforeAll(async () => {
    process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${FIRESTORE_PORT}`;
    process.env.METADATA_SERVER_DETECTION = 'none';
    // An explicit key keeps the client from searching for the machine's default credentials.
    const privateKey = generateKeyPairSync('rsa', {
      modulusLength: 2048,
    }).privateKey.export({type: 'pkcs8', format: 'pem'});
    adminApp = initializeApp({
      credential: cert({
        projectId: FIREBASE_PROJECT_ID,
        clientEmail: 'test',
        privateKey,
      }),
    });
    firestore = getFirestore(adminApp);
    dependencies = createFakePurchaseDependencies(
      createFirestorePurchaseRepository(firestore),
    );
    // Connects first, so that the handler's timeout does not include loading the client.
    await firestore.doc('purchases/absent').get();
  });

  afterAll(async () => {
    await firestore.terminate();
    await deleteApp(adminApp);
  });

  test('writes a purchase record', async () => {
    const purchase = createFakePurchase(randomUUID(), LIFETIME_ENTITLEMENT);

    await handleVerifyPurchase(dependencies, purchase);

    const snapshot = await firestore
      .doc(`purchases/${hashTransaction(purchase.store, purchase.id)}`)
      .get();
    expect(snapshot.data()).toEqual({
      store: 'appStore',
      entitlement: LIFETIME_ENTITLEMENT,
      verifiedAtMs: expect.any(Number),
    });
  });

  test('answers from that record during a store outage', async () => {
    const id = randomUUID();
    await handleVerifyPurchase(
      dependencies,
      createFakePurchase(id, LIFETIME_ENTITLEMENT),
    );

    expect(
      await handleVerifyPurchase(
        dependencies,
        createFakePurchase(id, 'outage'),
      ),
    ).toEqual(LIFETIME_ENTITLEMENT);
  });
});

describe("the app's client with the Functions emulator", () => {
  const client = createEmulatorClient(new FakeConnectivity());

  test.each([
    [
      'a valid receipt',
      createFakePurchase(randomUUID(), LIFETIME_ENTITLEMENT),
      LIFETIME_ENTITLEMENT,
    ],
    [
      'a refunded receipt',
      createFakePurchase(randomUUID(), FREE_ENTITLEMENT),
      FREE_ENTITLEMENT,
    ],
    ['a forged receipt', {store: 'playStore', receipt: 'forged'}, 'invalid'],
    [
      'a store outage',
      createFakePurchase(randomUUID(), 'outage'),
      'unreachable',
    ],
  ])('%s', async (_, purchase, expectedVerification) => {
    expect(await verifyPurchase(client, purchase)).toEqual(
      expectedVerification,
    );
  });
});
