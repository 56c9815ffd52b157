import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { View } from 'react-native';
import { createFakeBarcodeScanner } from '../dev/fakes/barcodeScanner';
import { createFakeBiometrics } from '../dev/fakes/biometrics';
import { fakeLegalUrls } from '../dev/fakes/legalUrls';
import { createFakePush } from '../dev/fakes/push';
import { createMemoryEntitlements } from './memoryEntitlements';

export function createMemoryStorage() {
  const values = new Map();
  const storage = {
    /** While true, every write throws. */
    isFull: false,
    getString: key => values.get(key),
    set(key, value) {
      if (storage.isFull) {
        throw new Error('No space left on device');
      }
      values.set(key, value);
    },
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
  return storage;
}

/** A phone in memory. It keeps its storage when the app is opened again. */
export function createMemoryPlatform(apiUrl) {
  const storages = new Map();
  const secrets = new Map();
  const files = new Map();
  const connectivityListeners = new Set();
  const reportedErrors = [];
  const sharedFiles = [];
  let isConnected = true;

  function getStorage(name) {
    if (!storages.has(name)) {
      storages.set(name, createMemoryStorage());
    }
    return storages.get(name);
  }

  return {
    apiUrl,
    legalUrls: fakeLegalUrls,
    deviceName: 'Test phone',
    generateId: () => randomUUID(),
    getPreferredLanguages: () => ['en'],
    openStorage: async name => getStorage(name),
    keychain: {
      getSecret: async name => secrets.get(name) ?? null,
      setSecret: async (name, secret) => secrets.set(name, secret),
      deleteSecret: async name => secrets.delete(name),
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isConnected);
        return () => connectivityListeners.delete(listener);
      },
    },
    localFiles: {
      importFile: async (fileId, sourceUri) => files.set(fileId, sourceUri),
      getUri: fileId => files.get(fileId),
      getUploadPart: fileId => (files.has(fileId) ? new Blob([files.get(fileId)]) : null),
      deleteFile: fileId => files.delete(fileId),
    },
    imagePicker: { pickImage: async () => ({ outcome: 'picked', uri: 'file:///tmp/photo.jpg' }) },
    dateTimePicker: {
      presentation: 'inline',
      Picker: props => createElement(View, { ...props, testID: 'date-time-picker' }),
    },
    fileSharer: { shareFile: async file => sharedFiles.push(file) },
    documentPicker: { pickDocument: async () => null },
    locator: { readLocation: async () => ({ outcome: 'located', lat: 30.19021, lng: -98.08669 }) },
    barcodeScanner: createFakeBarcodeScanner(),
    biometrics: createFakeBiometrics(),
    push: createFakePush(),
    entitlements: createMemoryEntitlements(),
    crashReporter: { reportError: error => reportedErrors.push(error) },

    getStorage,
    reportedErrors,
    sharedFiles,
    setConnected(value) {
      isConnected = value;
      connectivityListeners.forEach(listener => listener(value));
    },
  };
}
