import {readFileSync} from 'node:fs';
import {
  assertFails,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  FIREBASE_PROJECT_ID,
  FIRESTORE_PORT,
  LOOPBACK_HOST,
} from '../../dev/serverAddresses';

let environment;

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: FIREBASE_PROJECT_ID,
    firestore: {
      host: LOOPBACK_HOST,
      port: FIRESTORE_PORT,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  require('firebase/firestore').setLogLevel('silent');
});

afterAll(() => environment.cleanup());

const clients = {
  anonymous: () => environment.unauthenticatedContext(),
  'signed-in': () => environment.authenticatedContext('user-1'),
};

const operations = {
  read: collection => collection.doc('user-1').get(),
  list: collection => collection.get(),
  create: collection => collection.doc('new').set({tier: 'premium'}),
  update: collection => collection.doc('user-1').update({tier: 'premium'}),
  delete: collection => collection.doc('user-1').delete(),
};

describe.each(['purchases', 'users', 'users/user-1/roles'])(
  '%s',
  collectionPath => {
    beforeAll(() =>
      environment.withSecurityRulesDisabled(context =>
        context.firestore().doc(`${collectionPath}/user-1`).set({tier: 'free'}),
      ),
    );

    describe.each(Object.keys(clients))('%s client', clientName => {
      test.each(Object.keys(operations))('cannot %s', async operationName => {
        const collection = clients[clientName]()
          .firestore()
          .collection(collectionPath);

        const error = await assertFails(operations[operationName](collection));

        expect(error.code).toBe('permission-denied');
      });
    });
  },
);
